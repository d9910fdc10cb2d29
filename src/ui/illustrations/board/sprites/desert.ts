import { CAMP, GRAVEL, POND, RIPPLES, ROCKS } from './outdoors';
import { FERN, GRASS, PALM } from './plants';
import { createGlow, createShadow, drawDots, drawEllipse, embedSprite } from './shapes';
import type { LandscapeArtwork, Sprite } from './Sprite';

const SAGUARO: Sprite = {
  width: 42,
  height: 58,
  shapes: [
    createShadow(14),
    {
      fill: 'pine',
      d: 'M-6 0v-18q-14 0-14-13v-8a4 4 0 0 1 8 0v7q0 6 6 6v-26a6 6 0 0 1 12 0v19q6 0 6-6v-6a4 4 0 0 1 8 0v7q0 13-14 13v25z',
    },
    { stroke: 'pineShade', strokeWidth: 1.5, d: 'M2.5-2v-49M-2-8v-36' },
    { fill: 'petal', d: drawDots(2.8, [16, -50]) },
  ],
};

const PRICKLY_PEAR: Sprite = {
  width: 32,
  height: 32,
  shapes: [
    createShadow(12),
    { fill: 'pineShade', d: drawEllipse(-8, -20, 6, 7.5) + drawEllipse(8, -22, 6.5, 8) },
    { fill: 'pine', d: drawEllipse(0, -10, 8, 10.5) },
    { fill: 'petal', d: drawDots(2.5, [-11, -28], [6, -31], [13, -29]) },
  ],
};

const URNS: Sprite = {
  width: 32,
  height: 28,
  shapes: [
    createShadow(16),
    { fill: 'roofShade', d: 'M6 0q-7-9 1-14l-1-3h9l-1 3q7 5 0 14z' },
    { fill: 'roof', d: 'M-10 1q-11-15 1-23l-2-5h12l-2 5q12 8 1 23z' },
    { stroke: 'wall', strokeWidth: 1.4, d: 'M-13-11l4-3 4 3 4-3 4 3' },
  ],
};

const CAMEL: Sprite = {
  width: 72,
  height: 58,
  shapes: [
    createShadow(28),
    { stroke: 'woodShade', strokeWidth: 3.6, d: 'M-5-22l2 21M16-22l-2 21M27-32q4 5 3 13' },
    {
      fill: 'wood',
      d: 'M-13 0v-22q-13-3-14-22h-7q-5-6 3-9l8-3 3 4q1 17 8 15c6-19 22-20 30-4q11 3 9 17l-1 24h-4l-2-20q-14 4-27 0l-2 20z',
    },
    { fill: 'blue', stroke: 'yellow', strokeWidth: 1.8, d: 'M-7-46q11-11 22 1v17h-22z' },
    { fill: 'ink', d: drawDots(1.2, [-27, -50]) },
  ],
};

const RUINS: Sprite = {
  width: 92,
  height: 66,
  shapes: [
    createShadow(46),
    { fill: 'wall', d: 'M-36-6v-48h13v48zM-5-6v-48h13v48zM25-6v-26l5 4 4-6 4 7v21z' },
    { fill: 'stone', d: 'M-44 0v-7h88v7zM-41-53v-11h46l3 4 6 1v6z' },
    {
      stroke: 'groundDetail',
      strokeWidth: 1.3,
      d: 'M-32-10v-40M-27-10v-40M-1-10v-40M4-10v-40M29-10v-14M34-10v-16',
    },
    { fill: 'blue', d: drawDots(1.8, [-32, -58.5], [-22, -58.5], [-12, -58.5], [-2, -58.5]) },
  ],
};

const MESA: Sprite = {
  width: 76,
  height: 52,
  shapes: [
    createShadow(39),
    { fill: 'stone', d: 'M-37 0l10-17 4-31 8-4h18l6 5 3 23 5-11h9l4 21 8 14z' },
    { fill: 'stoneShade', d: 'M3-52l6 5 3 23 6 24h-20l4-22zM26-35l4 21 8 14h-13l-3-18z' },
    { stroke: 'wall', strokeWidth: 1.6, opacity: 0.4, d: 'M-22-39h22M-24-28h16M-27-14h24' },
  ],
};

const OASIS: Sprite = {
  width: 116,
  height: 92,
  shapes: [
    ...embedSprite(PALM, 28, -36, 0.8),
    ...embedSprite(POND, 0, 0, 0.85),
    ...embedSprite(PALM, -34, -26, 0.9),
    ...embedSprite(FERN, 42, -3, 0.8),
  ],
};

const PYRAMID: Sprite = {
  width: 190,
  height: 130,
  shapes: [
    { fill: 'yellow', d: 'M-95-4l95-126 26 134z' },
    { fill: 'yellowShade', d: 'M0-130l95 122-69 12z' },
    {
      stroke: 'orangeShade',
      strokeWidth: 1.1,
      opacity: 0.4,
      d: 'M-79-25l101 6 57-9M-63-46l80 5 46-8M-47-67l60 4 34-6M-32-88l41 3 22-4M-40-22v20M-14-43v21M-24-65v21M-4-86v21M2-20v21',
    },
    { fill: 'lamp', d: 'M0-130l17 22-12 3-22-2z' },
  ],
};

const PYRAMIDS: Sprite = {
  width: 290,
  height: 170,
  shapes: [
    ...embedSprite(PYRAMID, -88, -50, 0.58),
    ...embedSprite(PYRAMID, 92, -52, 0.46),
    ...createGlow(0, -152, 28),
    ...embedSprite(PYRAMID, 0, -32),
    createShadow(34),
    { fill: 'wall', d: 'M-25 0l4-44h-4v-7h50v7h-4l4 44z' },
    { fill: 'ink', d: 'M-10 0v-31h20v31z' },
    { fill: 'blue', d: 'M-17-42h34l-6 5h-22z' },
    ...embedSprite(OASIS, -88, 12, 0.85),
    ...embedSprite(PALM, 70, -4, 0.85),
    ...embedSprite(URNS, 42, 4, 0.7),
  ],
};

export const DESERT: LandscapeArtwork = {
  horizon: [
    { fill: 'mountain', d: 'M-201-34l14-6 6-28h30l8 26 40 12h220l22-12 6-20h26l6 18 24 10v54h-402z' },
    { fill: 'hillFar', d: 'M-201-24q50-26 110-8t130-4 161 8v48h-402z' },
    { fill: 'hillNear', d: 'M-201-12q60-14 120 0t150-4 132 4v32h-402z' },
  ],
  landmark: PYRAMIDS,
  pathSurface: 'dashes',
  riverBendIndexes: [],
  landSprites: {
    largeObjects: [CAMEL, RUINS, OASIS, MESA, CAMP],
    trees: [SAGUARO, PRICKLY_PEAR, SAGUARO, PALM, ROCKS, MESA],
    smallObjects: [PRICKLY_PEAR, RIPPLES, URNS, FERN, RIPPLES, ROCKS],
    details: [RIPPLES, GRAVEL, GRASS],
  },
};
