/** Fixed in both schemes, and unlike the app's colours, so that dev tools are never mistaken for the app. */
export const DEV_PALETTE = {
  background: '#39435A',
  surface: '#1A2130',
  control: '#2B3548',
  selectedControl: '#3B5BDB',
  text: '#F5F7FA',
  textSecondary: '#AAB4C8',
  backdrop: 'rgba(0, 0, 0, 0.5)',
  cameraBackground: '#3A3028',
};
