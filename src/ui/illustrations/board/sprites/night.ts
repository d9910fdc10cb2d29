import { MOUNTAINS, WOODED_HILLS } from './horizons';
import { CAMP, LANTERN, POND, ROCKS } from './outdoors';
import { createMushrooms, createPoplar, GRASS, PINE, ROUND_TREE } from './plants';
import {
  createGlow,
  createShadow,
  drawCircle,
  drawDots,
  drawEllipse,
  drawSparkle,
  embedSprite,
} from './shapes';
import type { LandscapeArtwork, Sprite } from './Sprite';

const LIT_TREE: Sprite = {
  ...ROUND_TREE,
  shapes: [
    ...ROUND_TREE.shapes,
    { fill: 'lamp', d: drawDots(1.7, [-18, -30], [-10, -43], [7, -53], [17, -33], [4, -38]) },
  ],
};

const CRYSTALS: Sprite = {
  width: 38,
  height: 40,
  shapes: [
    ...createGlow(0, -16, 29, 'crystal'),
    { fill: 'crystalShade', d: 'M-8 0l-9-12v-10l9 5 6 17zM4 0l5-21 9-6v12l-8 15z' },
    { fill: 'crystal', d: 'M-5 1l-3-30 8-11 8 11-3 30z' },
    { fill: 'crystalShade', opacity: 0.5, d: 'M0-40l8 11-3 30h-5z' },
  ],
};

const TELESCOPE: Sprite = {
  width: 44,
  height: 46,
  shapes: [
    createShadow(15),
    { stroke: 'wood', strokeWidth: 2.4, d: 'M-11 0l11-26 11 26M0-26v27' },
    { fill: 'wall', d: 'M-19-23l30-21 6 10-33 16z' },
    { fill: 'yellow', d: 'M9-44l6-4 8 13-7 4z' },
  ],
};

const STONE_ARCH: Sprite = {
  width: 100,
  height: 64,
  shapes: [
    createShadow(50),
    ...createGlow(0, -24, 32, 'crystal'),
    { fill: 'stoneShade', d: 'M-28 0l3-50h13l1 50zM11 0l2-50h12l4 50z' },
    { fill: 'stone', d: 'M-32-48l2-13 59-2 4 14zM-49 0l2-24 9-4 4 28zM35 0l3-22 9 3 2 19z' },
    { fill: 'crystal', d: drawSparkle(0, -25, 10) + drawDots(1.6, [-14, -55], [0, -56], [14, -56]) },
  ],
};

const FALLEN_STAR: Sprite = {
  width: 84,
  height: 54,
  shapes: [
    { fill: 'stoneShade', d: drawEllipse(0, -13, 41, 14) },
    { fill: 'ink', d: drawEllipse(0, -14, 31, 9) },
    ...createGlow(0, -28, 40),
    {
      fill: 'lamp',
      stroke: 'lamp',
      strokeWidth: 4,
      d: 'M4-48l3 13 13 3-11 7 1 13-10-8-12 5 5-13-8-10 13 1z',
    },
  ],
};

const MOON_POOL: Sprite = {
  ...POND,
  shapes: [
    ...POND.shapes,
    {
      fill: 'sun',
      opacity: 0.9,
      d: 'M18-38c-24-2-24 20 2 17-14-3-14-13-2-17z' + drawSparkle(36, -28, 4) + drawSparkle(-12, -35, 3),
    },
  ],
};

const SPARKLES: Sprite = {
  width: 20,
  height: 16,
  shapes: [{ fill: 'sun', opacity: 0.8, d: drawSparkle(-3, -9, 5.5) + drawSparkle(7, -2, 3) }],
};

const OBSERVATORY: Sprite = {
  width: 190,
  height: 170,
  shapes: [
    ...createGlow(0, -84, 92, 'crystal'),
    createShadow(76),
    { fill: 'wall', d: 'M-54 0v-66h108v66q-54 8-108 0z' },
    { fill: 'wallShade', d: 'M30-66h24v66l-24 3z' },
    { fill: 'blue', d: 'M-56-68c0-82 112-82 112 0z' },
    { stroke: 'blueShade', strokeWidth: 1.5, d: 'M-34-69q0-46 30-60M-12-69q-2-36 10-60' },
    { fill: 'ink', d: 'M4-129q10 0 19 4 20 20 20 57h-26q0-38-13-61z' },
    { fill: 'yellow', d: 'M18-98l42-50 17 16-48 44z' },
    { fill: 'yellowShade', d: 'M55-148l9-9 22 21-9 9zM36-120l4-5 15 14-5 4z' },
    { fill: 'crystal', d: 'M64-157q18 3 22 21z' },
    { fill: 'blueShade', d: 'M-61-71h122v9q-61 6-122 0z' },
    {
      fill: 'lamp',
      stroke: 'blueShade',
      strokeWidth: 2,
      d: 'M-12 3v-28a12 12 0 0 1 24 0v28zM-41-24v-15a6 6 0 0 1 12 0v15zM29-24v-15a6 6 0 0 1 12 0v15z',
    },
    ...embedSprite(CRYSTALS, -72, 6),
    ...embedSprite(CRYSTALS, 70, 7, 0.7),
  ],
};

export const NIGHT: LandscapeArtwork = {
  horizon: [
    { fill: 'petal', d: drawCircle(-104, -100, 10) },
    { stroke: 'lamp', strokeWidth: 1.8, d: 'M-114-100c-22 14 10 10 26-3q5-6-7-4' },
    ...MOUNTAINS,
    ...WOODED_HILLS,
  ],
  landmark: OBSERVATORY,
  pathSurface: 'lights',
  riverBendIndexes: [4, 9],
  landSprites: {
    largeObjects: [FALLEN_STAR, MOON_POOL, STONE_ARCH, CAMP],
    trees: [PINE, LIT_TREE, PINE, createPoplar('leafAccent', 'leafAccentShade', 'woodShade')],
    smallObjects: [CRYSTALS, createMushrooms('petal'), ROCKS, LANTERN, CRYSTALS, TELESCOPE, ROCKS],
    details: [SPARKLES, GRASS],
  },
};
