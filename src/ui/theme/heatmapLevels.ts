import { COLOURS, type ColourScheme } from './colours';

interface HeatmapLevel {
  fill: string;
  text: string;
}

/** Ordered from a Momentum of 0 to the highest band. */
export type HeatmapLevels = readonly [HeatmapLevel, HeatmapLevel, HeatmapLevel, HeatmapLevel, HeatmapLevel];

const { light, dark } = COLOURS;

export const HEATMAP_LEVELS: Record<ColourScheme, HeatmapLevels> = {
  light: [
    { fill: light.surfaceRaised, text: light.textSecondary },
    { fill: '#D7EDE2', text: light.text },
    { fill: '#A5D8C0', text: light.text },
    { fill: '#5DB792', text: light.text },
    { fill: light.accent, text: light.onAccent },
  ],
  dark: [
    { fill: dark.surfaceRaised, text: dark.text },
    { fill: '#1E3B31', text: dark.text },
    { fill: '#245741', text: dark.text },
    { fill: '#2F7D5C', text: dark.onAccent },
    { fill: dark.accentForeground, text: dark.onForeground },
  ],
};
