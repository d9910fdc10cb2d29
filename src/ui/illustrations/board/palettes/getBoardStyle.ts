import { colord, extend } from 'colord';
import mixPlugin from 'colord/plugins/mix';
import type { Landscape } from '../../../../domain/boards/Board';
import type { ColourScheme } from '../../../theme/colours';
import { type BoardColours, EMISSIVE_COLOURS, NIGHT_TINT, SURFACE_COLOURS } from './basePalette';
import { LANDSCAPE_PALETTES } from './landscapePalette';
import { HEADER_TEXT_COLOURS, MARKER_COLOURS, type MarkerColours } from './markerPalette';
import { type ColourFilter, FROZEN_FILTERS, THEME_PALETTES, type ThemeEffect } from './themePalette';

extend([mixPlugin]);

const NIGHT_TINT_RATIO = 0.27;

export interface BoardStyle {
  colours: BoardColours;
  markerColours: MarkerColours;
  effect: ThemeEffect | undefined;
  isDark: boolean;
  /** For text in the map's top inset, where `HeaderScrim` keeps the sky's colour. */
  headerTextColour: string;
  /** For the `style` prop of expo-status-bar. */
  statusBarStyle: 'light' | 'dark';
}

interface BoardStyleOptions {
  scheme: ColourScheme;
  themeId?: string;
  isFrozen?: boolean;
}

function mapColours<Name extends string>(
  colours: Record<Name, string>,
  transformColour: (colour: string) => string,
): Record<Name, string> {
  const entries = Object.entries<string>(colours).map(([name, colour]) => [name, transformColour(colour)]);
  return Object.fromEntries(entries) as Record<Name, string>;
}

function applyFilter<Name extends string>(
  colours: Record<Name, string>,
  filter: ColourFilter | undefined,
): Record<Name, string> {
  if (!filter) {
    return colours;
  }
  return mapColours(colours, (colour) => {
    const rampColour = colord(filter.shadows).mix(filter.highlights, colord(colour).brightness());
    return colord(colour).mix(rampColour, filter.ratio).toHex();
  });
}

function getLandscapeColours(landscape: Landscape, scheme: ColourScheme): BoardColours {
  const { day, night } = LANDSCAPE_PALETTES[landscape];
  const dayColours = { ...SURFACE_COLOURS, ...EMISSIVE_COLOURS, ...day };
  if (scheme === 'light') {
    return dayColours;
  }
  const tintedColours = mapColours(dayColours, (colour) =>
    colord(colour).mix(NIGHT_TINT, NIGHT_TINT_RATIO).toHex(),
  );
  return { ...tintedColours, ...night };
}

export function getBoardStyle(
  landscape: Landscape,
  { scheme, themeId, isFrozen }: BoardStyleOptions,
): BoardStyle {
  const boardScheme = LANDSCAPE_PALETTES[landscape].isAlwaysDark ? 'dark' : scheme;
  const theme = themeId === undefined ? undefined : THEME_PALETTES[themeId];
  const themeFilter = theme?.[boardScheme];
  const frozenFilter = isFrozen ? FROZEN_FILTERS[boardScheme] : undefined;
  const themedColours = {
    ...applyFilter(getLandscapeColours(landscape, scheme), themeFilter),
    ...EMISSIVE_COLOURS,
    ...themeFilter?.overrides,
  };
  const isDark = boardScheme === 'dark';
  return {
    colours: applyFilter(themedColours, frozenFilter),
    markerColours: applyFilter(MARKER_COLOURS, frozenFilter),
    effect: theme?.effect,
    isDark,
    headerTextColour: HEADER_TEXT_COLOURS[boardScheme],
    statusBarStyle: isDark ? 'light' : 'dark',
  };
}
