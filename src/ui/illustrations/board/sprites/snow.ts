import { MOUNTAINS, SNOW_CAPS, WOODED_HILLS } from './horizons';
import { CAMP, LANTERN, LOG_CABIN, GRAVEL, POND, RIPPLES, ROCKS, SIGNPOST } from './outdoors';
import { PINE } from './plants';
import { createGlow, createShadow, drawCircle, drawDots, embedSprite } from './shapes';
import type { LandscapeArtwork, Sprite } from './Sprite';

const SNOWY_PINE: Sprite = {
  ...PINE,
  shapes: [
    ...PINE.shapes,
    {
      fill: 'highlight',
      d: 'M0-69l9 15q-4 4-8 0-5 5-10 0zM-8-47q8 3 16 0l6 10q-5 3-9-1-5 5-10 0-4 4-9 1zM-13-29q13 4 26 0l5 9q-6 3-11-1-7 5-13 0-6 4-12 1z',
    },
  ],
};

const SNOWY_CABIN: Sprite = {
  ...LOG_CABIN,
  shapes: [...LOG_CABIN.shapes, { stroke: 'highlight', strokeWidth: 7, d: 'M-44-37l44-35 44 35' }],
};

const SNOWMAN: Sprite = {
  width: 40,
  height: 46,
  shapes: [
    createShadow(15),
    { stroke: 'woodShade', strokeWidth: 1.6, d: 'M-10-17l-10-8M10-17l10-8M16-22v-5' },
    {
      fill: 'highlight',
      stroke: 'groundDetail',
      strokeWidth: 1,
      d: 'M-6-23a9 9 0 1 1 12 0 12.5 12.5 0 1 1-12 0z',
    },
    { stroke: 'roof', strokeWidth: 3.6, d: 'M-7-22q7 3 14 0M4-21l2 8' },
    { fill: 'ink', d: 'M-9-36v-2h3v-9h12v9h3v2z' + drawDots(1.1, [-3, -31], [3, -31], [-1, -14], [-1, -8]) },
    { fill: 'orange', d: 'M0-29.5l-8 2.5 8 1z' },
  ],
};

const SLEDGE: Sprite = {
  width: 40,
  height: 18,
  shapes: [
    createShadow(19),
    { stroke: 'woodShade', strokeWidth: 2.2, d: 'M-18-1h29c10 0 10-13 3-13M-11-1v-8M6-1v-8' },
    { fill: 'roof', d: 'M-17-8v-10h4v5h25v5z' },
  ],
};

const IGLOO: Sprite = {
  width: 84,
  height: 48,
  shapes: [
    createShadow(43),
    { fill: 'highlight', d: 'M-38 0c0-62 76-62 76 0z' },
    {
      stroke: 'groundDetail',
      strokeWidth: 1.3,
      d: 'M-38 0c0-62 76-62 76 0M-36-14q36 6 72 0M-28-30q28 5 56 0M-10-28l3-17M14-28l-4-16M-24-12l3-16M24-12l-3-16M2-27v15M28-12v12M14-11v11',
    },
    ...createGlow(-8, -9, 24),
    { fill: 'lamp', stroke: 'groundDetail', strokeWidth: 3.5, d: 'M-19 0v-10a11 11 0 0 1 22 0v10' },
  ],
};

const PEAK: Sprite = {
  width: 112,
  height: 80,
  shapes: [
    { fill: 'stone', d: 'M-56 0l24-40 8 3 22-43 24 40 8-6 26 46q-56 7-112 0z' },
    { fill: 'stoneShade', d: 'M-2-80l24 40 8-6 26 46q-22 3-44 3l-14-28 6-18z' },
    { fill: 'highlight', d: 'M-2-81l18 30-9-3-5 9-7-9-13 5z' },
    { fill: 'ground', d: 'M-58 1q12-13 26-5 14-9 30 0 18-9 32-1 16-7 28 6-58 9-116 0z' },
  ],
};

const SNOWFLAKE: Sprite = {
  width: 12,
  height: 12,
  shapes: [{ stroke: 'groundDetail', strokeWidth: 1.2, d: 'M0-11v10M-4.5-8.5l9 5M4.5-8.5l-9 5' }],
};

const SUMMIT_LODGE: Sprite = {
  width: 230,
  height: 190,
  shapes: [
    ...embedSprite(PEAK, 4, -32, 1.8),
    { stroke: 'ink', strokeWidth: 1.6, d: 'M0-177v-16' },
    { fill: 'roof', d: 'M1-194l15 5-15 5z' },
    createShadow(72),
    { fill: 'woodShade', d: 'M-62 0v-30h124v30zM38-46v-18h10v18z' },
    { fill: 'highlight', d: 'M-69-27l11-22h116l11 22q-69 6-138 0z' + drawCircle(46, -72, 4) },
    { fill: 'wood', d: 'M-38 2v-34l38-56 38 56v34z' },
    { stroke: 'woodShade', strokeWidth: 1.1, d: 'M-38-7h76M-38-16h76M-38-25h76' },
    { stroke: 'roof', strokeWidth: 7, d: 'M-41-29l41-59 41 59' },
    { stroke: 'highlight', strokeWidth: 6, d: 'M-44-33l44-61 44 61' },
    ...createGlow(0, -44, 40),
    {
      fill: 'lamp',
      stroke: 'woodShade',
      strokeWidth: 1.8,
      d: 'M-21-37l21-31v31zM21-37l-21-31v31zM-56-21h13v12h-13zM43-21h13v12h-13zM-30-22h12v13h-12zM18-22h12v13h-12z',
    },
    { fill: 'roofShade', d: 'M-9 2v-19a9 9 0 0 1 18 0v19z' },
    ...embedSprite(SNOWY_PINE, -88, 4, 0.9),
    ...embedSprite(SNOWY_PINE, 88, 6, 0.75),
  ],
};

export const SNOW: LandscapeArtwork = {
  horizon: [...MOUNTAINS, SNOW_CAPS, ...WOODED_HILLS],
  landmark: SUMMIT_LODGE,
  pathSurface: 'dashes',
  riverBendIndexes: [3, 9],
  landSprites: {
    largeObjects: [IGLOO, PEAK, POND, SNOWY_CABIN, PEAK, CAMP],
    trees: [SNOWY_PINE],
    smallObjects: [SNOWMAN, ROCKS, LANTERN, SNOWY_PINE, SLEDGE, ROCKS, SIGNPOST, SNOWY_PINE],
    details: [RIPPLES, SNOWFLAKE, GRAVEL],
  },
};
