import { COLOURS } from '../../theme/colours';
import type { TimeOfDay } from './timeOfDay';

export interface LandscapeColours {
  skyTop: string;
  /** The sky at the height of the tallest mountain. */
  skyMiddle: string;
  skyHorizon: string;
  celestialBody: string;
  mountain: string;
  mountainHighlight: string;
  farHill: string;
  middleHill: string;
  nearHill: string;
  tree: string;
}

/** Colours for content drawn over the sky, with a contrast of at least 4.5:1 above the mountains. */
interface LandscapeForeground {
  text: string;
  /** The `variant` prop of `IconButton`. */
  buttonVariant: 'overLightScene' | 'overDarkScene';
  /** The `style` prop of expo-status-bar. */
  statusBarStyle: 'light' | 'dark';
}

export const LANDSCAPE_PALETTE: Record<TimeOfDay, LandscapeColours> = {
  morning: {
    skyTop: '#A9D3F5',
    skyMiddle: '#F7E8E6',
    skyHorizon: '#FFD3A6',
    celestialBody: '#FFFBEA',
    mountain: '#B9BAD8',
    mountainHighlight: '#D2CCE0',
    farHill: '#9DC0B2',
    middleHill: '#6FA78C',
    nearHill: '#569576',
    tree: '#34705A',
  },
  afternoon: {
    skyTop: '#8AC7F2',
    skyMiddle: '#C2E4F6',
    skyHorizon: '#E6F5F8',
    celestialBody: '#FFF6C8',
    mountain: '#9DBFDC',
    mountainHighlight: '#B7D3E8',
    farHill: '#98C9AA',
    middleHill: '#6DB088',
    nearHill: '#529E75',
    tree: '#2F7556',
  },
  evening: {
    skyTop: '#2E2B58',
    skyMiddle: '#A65A64',
    skyHorizon: '#F29A62',
    celestialBody: '#FFD9A0',
    mountain: '#694A70',
    mountainHighlight: '#835878',
    farHill: '#4A4566',
    middleHill: '#2F3A50',
    nearHill: '#1E2C38',
    tree: '#16222B',
  },
  night: {
    skyTop: '#0D1630',
    skyMiddle: '#1E3A60',
    skyHorizon: '#356088',
    celestialBody: '#F1F0D8',
    mountain: '#1D3859',
    mountainHighlight: '#2E5078',
    farHill: '#19344B',
    middleHill: '#152E3B',
    nearHill: '#12252A',
    tree: '#0C1A1E',
  },
};

// Scene colours are identical in both schemes.
const { onLightScene, onDarkScene } = COLOURS.light;

const LIGHT_SKY_FOREGROUND: LandscapeForeground = {
  text: onLightScene,
  buttonVariant: 'overLightScene',
  statusBarStyle: 'dark',
};

const DARK_SKY_FOREGROUND: LandscapeForeground = {
  text: onDarkScene,
  buttonVariant: 'overDarkScene',
  statusBarStyle: 'light',
};

export const LANDSCAPE_FOREGROUNDS: Record<TimeOfDay, LandscapeForeground> = {
  morning: LIGHT_SKY_FOREGROUND,
  afternoon: LIGHT_SKY_FOREGROUND,
  evening: DARK_SKY_FOREGROUND,
  night: DARK_SKY_FOREGROUND,
};
