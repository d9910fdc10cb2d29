import type { AreaColour } from '../../domain/areas/Area';
import type { Priority } from '../../domain/tasks/Task';
import { AREA_COLOUR_VALUES, type AreaColourValues } from './areaColours';
import { COLOURS, type Colours, type ColourScheme } from './colours';
import { HEATMAP_LEVELS, type HeatmapLevels } from './heatmapLevels';

/** The semantic colour of a text or an icon. */
export type Tone = 'primary' | 'secondary' | 'accent' | 'warning' | 'danger' | 'onAccent';

/** Values for the `boxShadow` style. */
type Shadows = Record<'subtle' | 'floating' | 'overlay' | 'accent', string>;

export interface Theme {
  scheme: ColourScheme;
  colours: Colours;
  toneColours: Record<Tone, string>;
  priorityColours: Record<Priority, string>;
  areaColours: Record<AreaColour, AreaColourValues>;
  heatmapLevels: HeatmapLevels;
  shadows: Shadows;
}

const SHADOWS: Record<ColourScheme, Shadows> = {
  light: {
    subtle: '0 1px 3px rgba(17, 24, 39, 0.12)',
    floating: '0 6px 20px rgba(17, 24, 39, 0.14)',
    overlay: '0 12px 32px rgba(17, 24, 39, 0.22)',
    accent: '0 6px 16px rgba(44, 108, 84, 0.35)',
  },
  dark: {
    subtle: '0 1px 3px rgba(0, 0, 0, 0.3)',
    floating: '0 6px 20px rgba(0, 0, 0, 0.4)',
    overlay: '0 12px 32px rgba(0, 0, 0, 0.55)',
    accent: '0 6px 16px rgba(53, 131, 102, 0.35)',
  },
};

function createTheme(scheme: ColourScheme): Theme {
  const colours = COLOURS[scheme];
  const areaColours = AREA_COLOUR_VALUES[scheme];
  return {
    scheme,
    colours,
    toneColours: {
      primary: colours.text,
      secondary: colours.textSecondary,
      accent: colours.accentForeground,
      warning: colours.warningForeground,
      danger: colours.dangerForeground,
      onAccent: colours.onAccent,
    },
    priorityColours: {
      none: colours.textSecondary,
      low: areaColours.blue.foreground,
      med: colours.warningForeground,
      high: colours.dangerForeground,
    },
    areaColours,
    heatmapLevels: HEATMAP_LEVELS[scheme],
    shadows: SHADOWS[scheme],
  };
}

export const THEMES: Record<ColourScheme, Theme> = { light: createTheme('light'), dark: createTheme('dark') };
