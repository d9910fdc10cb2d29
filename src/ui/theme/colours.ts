export type ColourScheme = 'light' | 'dark';

/** Colours drawn over artwork, an area card or the camera preview, none of which follows the scheme. */
const FIXED_COLOURS = {
  onAccent: '#FFFFFF',
  danger: '#C92A2A',
  onAreaCard: '#FFFFFF',
  areaCardTrack: 'rgba(255, 255, 255, 0.3)',
  paper: '#FFFDF7',
  paperText: '#374151',
  paperTextSecondary: '#646B78',
  lightSceneControl: 'rgba(255, 255, 255, 0.72)',
  onLightScene: '#111827',
  darkSceneControl: 'rgba(0, 0, 0, 0.36)',
  onDarkScene: '#FFFFFF',
  cameraBackground: '#0B0B0D',
  cameraScrim: 'rgba(0, 0, 0, 0.6)',
  cameraControl: 'rgba(255, 255, 255, 0.2)',
  onCamera: '#FFFFFF',
};

const LIGHT_COLOURS = {
  ...FIXED_COLOURS,
  background: '#FAFAFA',
  surface: '#FFFFFF',
  surfaceRaised: '#EFF1F3',
  border: '#E2E8F0',
  controlBorder: '#8A919E',
  text: '#111827',
  textSecondary: '#4B5563',
  placeholder: '#646B78',
  accent: '#2C6C54',
  accentForeground: '#2C6C54',
  accentContainer: '#E4F2EB',
  warningForeground: '#A14A08',
  warningContainer: '#FEF3DC',
  dangerForeground: '#C81E1E',
  dangerContainer: '#FDECEC',
  /** Text or an icon on a fill of any `…Foreground` colour, an area's included. */
  onForeground: '#FFFFFF',
  progressFill: '#3F9E7B',
  progressFillMuted: '#B5DCCB',
  progressTrack: '#EBEEF1',
  toast: '#1F2530',
  onToast: '#F4F4F5',
  toastAction: '#7FDDB8',
  toastDanger: '#FCA5A5',
  pressedOverlay: 'rgba(17, 24, 39, 0.06)',
  scrim: 'rgba(17, 24, 39, 0.45)',
};

export type Colours = typeof LIGHT_COLOURS;

const DARK_COLOURS: Colours = {
  ...FIXED_COLOURS,
  background: '#121215',
  surface: '#1C1C21',
  surfaceRaised: '#2A2A30',
  border: '#2B2B32',
  controlBorder: '#71717A',
  text: '#E4E4E7',
  textSecondary: '#A1A1AA',
  placeholder: '#94949E',
  accent: '#358366',
  accentForeground: '#5CC29B',
  accentContainer: '#1B2F29',
  warningForeground: '#F5B041',
  warningContainer: '#30271A',
  dangerForeground: '#F87171',
  dangerContainer: '#351E21',
  onForeground: '#121215',
  progressFill: '#45A883',
  progressFillMuted: '#2F5D4E',
  progressTrack: '#2A2A30',
  toast: '#36363E',
  onToast: '#F4F4F5',
  toastAction: '#7FDDB8',
  toastDanger: '#FCA5A5',
  pressedOverlay: 'rgba(255, 255, 255, 0.06)',
  scrim: 'rgba(0, 0, 0, 0.6)',
};

export const COLOURS: Record<ColourScheme, Colours> = { light: LIGHT_COLOURS, dark: DARK_COLOURS };
