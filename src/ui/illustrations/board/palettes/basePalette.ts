/** Colours that reflect light, at their daytime values. The night palette darkens them. */
export const SURFACE_COLOURS = {
  skyTop: '#93CCF2',
  skyBottom: '#E6F5F8',
  mountain: '#B2CEE4',
  mountainShade: '#9CBBD8',
  hillFar: '#98C9AA',
  hillNear: '#62AA80',
  ground: '#BADF9B',
  groundShade: '#98CD8B',
  groundDetail: '#6FB072',
  path: '#F7E8C3',
  pathEdge: '#DFC899',
  bank: '#EFE2BC',
  node: '#FFFDF7',
  nodeShade: '#D2BF99',
  water: '#7CC6EA',
  waterShade: '#58ABDA',
  foam: '#F2FBFF',
  leaf: '#6DBA6E',
  leafShade: '#479B5F',
  leafAccent: '#D9593D',
  leafAccentShade: '#B23F33',
  pine: '#3F8F68',
  pineShade: '#2C7255',
  petal: '#F58FA0',
  wood: '#B9804F',
  woodShade: '#7A5034',
  stone: '#B4BAC0',
  stoneShade: '#8F98A3',
  wall: '#FFF5E1',
  wallShade: '#E6D2AF',
  roof: '#EE7154',
  roofShade: '#C9503C',
  yellow: '#F8CB55',
  yellowShade: '#E2A336',
  orange: '#F7973F',
  orangeShade: '#DF762B',
  blue: '#4FA8CC',
  blueShade: '#35699C',
  highlight: '#FFFFFF',
  ink: '#40343A',
  shadow: '#16282C',
};

/** Colours that emit light, and so stay the same at night and under a theme's filter. */
export const EMISSIVE_COLOURS = {
  sun: '#FFFBE6',
  lamp: '#FFDF85',
  flame: '#FF8A3C',
  crystal: '#A2F1F2',
  crystalShade: '#5DB4E6',
};

export type ColourName = keyof typeof SURFACE_COLOURS | keyof typeof EMISSIVE_COLOURS;
export type BoardColours = Record<ColourName, string>;

export const NIGHT_TINT = '#0A2466';
