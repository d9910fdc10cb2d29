import { TREE_LINE } from './plants';
import { embedSprite } from './shapes';
import type { Shape } from './Sprite';

export const MOUNTAINS: Shape[] = [
  { fill: 'mountain', d: 'M-201-44l51-38 36 28 32-16 52 30 50-18 44 16 66-52 44 38 27-10v86h-402z' },
  {
    fill: 'mountainShade',
    d: 'M-150-82l36 28 26 40h-54l-12-34 8-12zM130-94l44 38 22 40h-54l-16-40 9-14zM-82-70l52 30-36 20-14-26z',
  },
];

export const SNOW_CAPS: Shape = {
  fill: 'highlight',
  opacity: 0.85,
  d: 'M-150-82l18 14-10-1-6 7-7-7-13 .5zM130-94l22 19-12-3-7 9-8-8-17 .5z',
};

export const WOODED_HILLS: Shape[] = [
  { fill: 'hillFar', d: 'M-201-32c50-20 90-8 140 0s100-16 160-12 70 14 102 10v54h-402z' },
  { fill: 'hillNear', d: 'M-201-18c60-6 100 12 170 6s140-20 232-8v40h-402z' },
  ...embedSprite(TREE_LINE, -160, 6),
  ...embedSprite(TREE_LINE, 168, 6, 0.85),
  ...embedSprite(TREE_LINE, 100, -14, 0.4),
];
