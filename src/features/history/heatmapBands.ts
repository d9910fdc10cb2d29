import { MAX_MOMENTUM } from '../../domain/momentum/momentum';

const HIGHEST_BAND = { levelIndex: 4, minTotal: 80, maxTotal: MAX_MOMENTUM } as const;

/** The totals that each of the theme's `heatmapLevels` represents. */
export const HEATMAP_BANDS = [
  { levelIndex: 0, minTotal: 0, maxTotal: 0 },
  { levelIndex: 1, minTotal: 1, maxTotal: 39 },
  { levelIndex: 2, minTotal: 40, maxTotal: 59 },
  { levelIndex: 3, minTotal: 60, maxTotal: 79 },
  HIGHEST_BAND,
] as const;

export function getHeatmapBand(total: number): (typeof HEATMAP_BANDS)[number] {
  return HEATMAP_BANDS.find(({ maxTotal }) => total <= maxTotal) ?? HIGHEST_BAND;
}
