/** Progress markers keep these colours on every board and theme, so their meaning never changes. */
export const MARKER_COLOURS = {
  passed: '#3FA37D',
  passedShade: '#286B52',
  checkpoint: '#F6C445',
  checkpointShade: '#C9921B',
  checkmark: '#FFFFFF',
  flag: '#E5525A',
  flagPole: '#6B4226',
};

export type MarkerColours = typeof MARKER_COLOURS;

export const HEADER_TEXT_COLOURS = { light: '#111827', dark: '#FFFFFF' };
