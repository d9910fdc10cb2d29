import { MOUNTAINS, SNOW_CAPS, WOODED_HILLS } from './horizons';
import { CAMP, DUCK_POND, LANTERN, ROCKS } from './outdoors';
import { BUSH, createFlowers, createPoplar, FERN, GRASS, PINE, ROUND_TREE } from './plants';
import { createGlow, createShadow, drawCircle, drawDots, drawEllipse, embedSprite } from './shapes';
import type { LandscapeArtwork, Shape, Sprite } from './Sprite';

const SHEEP: Sprite = {
  width: 38,
  height: 27,
  shapes: [
    createShadow(15),
    { stroke: 'ink', strokeWidth: 2.4, d: 'M-6-7v7M7-7v7' },
    {
      fill: 'highlight',
      d: 'M-9-8a6 6 0 0 1-2-12 7 7 0 0 1 11-4 7 7 0 0 1 12 4 6 6 0 0 1-1 12 7 7 0 0 1-10 1 7 7 0 0 1-10-1z',
    },
    { fill: 'ink', d: drawEllipse(-13, -16, 5, 6) + drawEllipse(-13, -19.5, 8.5, 2) },
    { fill: 'highlight', d: drawDots(1, [-15, -16], [-11, -16]) + drawEllipse(-13, -22, 4, 2.5) },
  ],
};

const FENCE: Sprite = {
  width: 46,
  height: 20,
  shapes: [
    { stroke: 'wallShade', strokeWidth: 2.6, d: 'M-22-12h44M-22-5h44' },
    { fill: 'wall', d: [-19, -8, 3, 14].map((x) => `M${x} 0v-16l2.5-4 2.5 4v16z`).join('') },
  ],
};

const BEEHIVE: Sprite = {
  width: 30,
  height: 32,
  shapes: [
    createShadow(13),
    { stroke: 'woodShade', strokeWidth: 2.6, d: 'M-12-6h24M-8-6v6M8-6v6' },
    { fill: 'yellow', d: 'M-11-7c-2-29 24-29 22 0z' },
    { stroke: 'yellowShade', strokeWidth: 1.4, d: 'M-10-13h20M-9-18h18M-6-23h12' },
    { fill: 'ink', d: 'M-3-7v-3a3 3 0 0 1 6 0v3z' + drawDots(1.2, [14, -27], [-13, -30]) },
  ],
};

const BARN: Sprite = {
  width: 96,
  height: 66,
  shapes: [
    createShadow(47),
    { fill: 'roof', d: 'M-40 0v-34l10-18 20-11 20 11 10 18v34z' },
    { stroke: 'woodShade', strokeWidth: 5, d: 'M-42-31l12-21 20-11 20 11 12 21' },
    { fill: 'roofShade', stroke: 'wall', strokeWidth: 2, d: 'M-24-1v-26h28v26zM-24-1l28-26M4-1l-28-26' },
    { fill: 'lamp', stroke: 'wall', strokeWidth: 1.6, d: drawCircle(-10, -43, 5) },
    { fill: 'yellow', d: 'M22 1c0-34 27-34 27 0z' },
    { stroke: 'yellowShade', strokeWidth: 1.4, d: 'M29-4l1-7M37-12v-7M42-3l-1-6' },
  ],
};

function createSail(angle: number): Shape[] {
  const transform = `translate(0 -108) rotate(${angle})`;
  return [
    { transform, fill: 'highlight', d: 'M0-16v-56h20l-4 56z' },
    {
      transform,
      stroke: 'wood',
      strokeWidth: 1.2,
      d: 'M0-72h20l-4 56h-16M0-58h19M0-44h18M0-30h17M10-72l-2 56',
    },
    { transform, stroke: 'woodShade', strokeWidth: 3.4, d: 'M0 0v-74' },
  ];
}

const WINDMILL: Sprite = {
  width: 170,
  height: 180,
  shapes: [
    createShadow(72),
    { fill: 'wallShade', d: 'M24 0v-30h42v30z' },
    { fill: 'roofShade', d: 'M20-50h38l14 22h-52z' },
    { fill: 'wall', d: 'M-36 0l13-100h46l13 100q-36 6-72 0z' },
    { fill: 'wallShade', d: 'M11-100h12l13 100-18 2z' },
    { fill: 'stone', d: 'M-36 0l2-14q34 5 68 0l2 14q-36 6-72 0z' },
    { fill: 'roof', d: 'M-29-97q3-30 29-38 26 8 29 38-29 6-58 0z' },
    { fill: 'roofShade', d: 'M0-135q26 8 29 38l-16 2q1-26-13-40z' },
    { fill: 'woodShade', d: 'M-10 3v-22a10 10 0 0 1 20 0v22z' },
    ...createGlow(0, -56, 22),
    {
      fill: 'lamp',
      stroke: 'woodShade',
      strokeWidth: 1.6,
      d: 'M-6-48v-11a6 6 0 0 1 12 0v11zM44-22h12v11h-12z',
    },
    ...[38, 128, 218, 308].flatMap(createSail),
    { fill: 'yellow', stroke: 'woodShade', strokeWidth: 2.5, d: drawCircle(0, -108, 5) },
    ...embedSprite(FENCE, -62, 0),
    ...embedSprite(BUSH, 68, 5, 0.85),
  ],
};

export const MEADOW: LandscapeArtwork = {
  horizon: [...MOUNTAINS, SNOW_CAPS, ...WOODED_HILLS],
  landmark: WINDMILL,
  pathSurface: 'gravel',
  riverBendIndexes: [],
  landSprites: {
    largeObjects: [DUCK_POND, CAMP, BARN],
    trees: [ROUND_TREE, PINE, PINE, createPoplar('leaf', 'leafShade', 'woodShade')],
    smallObjects: [SHEEP, BUSH, FERN, FENCE, LANTERN, SHEEP, ROCKS, BEEHIVE, FERN],
    details: [
      GRASS,
      createFlowers('highlight'),
      GRASS,
      createFlowers('petal'),
      GRASS,
      createFlowers('yellow'),
    ],
  },
};
