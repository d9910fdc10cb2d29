import type { ColourName } from '../palettes/basePalette';
import { LANTERN, GRAVEL, RIPPLES, ROCKS } from './outdoors';
import { GRASS, PALM } from './plants';
import { SAILBOAT, SEA_SPRITES } from './sea';
import { createGlow, createShadow, drawDots, drawEllipse, embedSprite } from './shapes';
import type { LandscapeArtwork, Sprite } from './Sprite';

function createBeachHut(colour: ColourName): Sprite {
  return {
    width: 44,
    height: 54,
    shapes: [
      createShadow(22),
      { fill: 'wall', d: 'M-18 0v-34l18-16 18 16v34z' },
      { fill: colour, d: 'M-18 0v-34l6-5v39zM12 0v-39l6 5v34zM-7 0v-26h14v26z' },
      { stroke: colour, strokeWidth: 4.5, d: 'M-20-33l20-18 20 18' },
      { fill: 'lamp', stroke: colour, strokeWidth: 1.4, d: drawDots(3.4, [0, -35]) },
    ],
  };
}

const BEACH_HUTS: Sprite = {
  width: 94,
  height: 60,
  shapes: [...embedSprite(createBeachHut('blue'), -24, -6), ...embedSprite(createBeachHut('roof'), 24, 0)],
};

const PARASOL: Sprite = {
  width: 66,
  height: 58,
  shapes: [
    { fill: 'blue', d: 'M-14-11h38l9 12h-38z' },
    { stroke: 'highlight', strokeWidth: 2, d: 'M-7-10l7 10M19-10l7 10' },
    { stroke: 'woodShade', strokeWidth: 2.4, d: 'M-14-2l8-52' },
    { fill: 'roof', d: 'M-35-38c9-24 50-20 54 7z' },
    { fill: 'highlight', d: 'M-19-36q3-14 13-18 9 7 9 21z' },
    { fill: 'yellow', d: drawDots(5.5, [-26, -4]) },
  ],
};

const SANDCASTLE: Sprite = {
  width: 48,
  height: 46,
  shapes: [
    createShadow(25),
    { fill: 'yellowShade', d: 'M-9-10v-22h4v3h3v-3h4v3h3v-3h4v22z' },
    { fill: 'groundDetail', d: 'M-23 0l2-22h4v3h3v-3h4v9h20v-9h4v3h3v-3h4l2 22z' },
    { fill: 'woodShade', d: 'M-4 0v-5a4 4 0 0 1 8 0v5zM-.6-32v-14h1.2v14z' },
    { fill: 'roof', d: 'M0-46l10 3.5-10 3.5z' },
  ],
};

const CRAB: Sprite = {
  width: 32,
  height: 20,
  shapes: [
    {
      stroke: 'roofShade',
      strokeWidth: 1.6,
      d: 'M-7-5l-6 4M7-5l6 4M-5-3l-3 4M5-3l3 4M-7-8l-5-5M7-8l5-5M-3-11v-4M3-11v-4',
    },
    {
      fill: 'roof',
      d: drawEllipse(0, -7, 9, 5.5) + 'M-12-15l-2-4a4.5 4.5 0 1 0 4 0zM12-15l-2-4a4.5 4.5 0 1 0 4 0z',
    },
    { fill: 'ink', d: drawDots(1.5, [-3, -15], [3, -15]) },
  ],
};

const STARFISH: Sprite = {
  width: 18,
  height: 16,
  shapes: [
    {
      fill: 'orange',
      stroke: 'orange',
      strokeWidth: 2,
      d: 'M1-15l1.5 5.5 5.5 1-5 3 1 5.5-4-4-5 2.5 2-5-4-4 5.5.5z',
    },
  ],
};

const SHELL: Sprite = {
  width: 16,
  height: 13,
  shapes: [
    { fill: 'petal', d: 'M-3 0v-2l-5-5c2-8 14-8 16 0l-5 5v2z' },
    { stroke: 'highlight', strokeWidth: 1, d: 'M0-3v-8M-2-3l-2-6M2-3l2-6' },
  ],
};

const LIGHTHOUSE: Sprite = {
  width: 170,
  height: 180,
  shapes: [
    { fill: 'lamp', opacity: 0.16, d: 'M0-143l-120-20q-8 20 0 40zM0-143l120-20q8 20 0 40z' },
    ...createGlow(0, -143, 34),
    createShadow(74),
    { fill: 'wall', d: 'M-68 0v-30h50v30z' },
    { fill: 'blueShade', d: 'M-74-28l12-20h46v20z' },
    { fill: 'highlight', d: 'M-28 0l12-128h32l12 128q-28 6-56 0z' },
    { fill: 'roof', d: 'M-18-108l35-9 2.2 23-39.6 11zM-22.7-58l44.2-12 2.3 24-49 14z' },
    { fill: 'shadow', opacity: 0.1, d: 'M7-128h9l12 128-15 2z' },
    {
      fill: 'lamp',
      stroke: 'ink',
      strokeWidth: 1.8,
      d: 'M-12-131v-23h24v23zM-4-131v-23h8v23zM-56-21h12v11h-12z',
    },
    { fill: 'roof', d: 'M-17-153q4-15 17-18 13 3 17 18z' + drawDots(3, [0, -173]) },
    { fill: 'ink', d: 'M-23-132h46l-5 7h-36zM-8 3v-18a8 8 0 0 1 16 0v18zM-3-71v-7a3 3 0 0 1 6 0v7z' },
    { stroke: 'ink', strokeWidth: 1.3, d: 'M-22-132v-8h44v8M-16-132v-8M16-132v-8' },
    ...embedSprite(ROCKS, 50, 2, 1.7),
    ...embedSprite(ROCKS, 76, 10),
    ...embedSprite(ROCKS, -72, 6, 0.8),
  ],
};

export const COAST: LandscapeArtwork = {
  horizon: [
    { fill: 'mountain', d: 'M-201-66q24-14 46 2 26-8 62 22h-108zM120-42q26-26 46-12 16-4 28 12z' },
    { fill: 'hillNear', d: 'M-201-52q36-10 66 10h-66z' },
    { fill: 'water', d: 'M-201-43h402v63h-402z' },
    { fill: 'waterShade', opacity: 0.7, d: 'M-201-43h402v12q-100 8-201 0t-201 0z' },
    {
      stroke: 'foam',
      strokeWidth: 1.6,
      opacity: 0.7,
      d: 'M-170-22h26M-84-30h18M-70-15h22M96-34h40M106-26h22M150-12h24M70-16h16',
    },
    ...embedSprite(SAILBOAT, -112, -24, 0.45),
  ],
  landmark: LIGHTHOUSE,
  pathSurface: 'planks',
  riverBendIndexes: [],
  landSprites: {
    largeObjects: [PARASOL, BEACH_HUTS, SANDCASTLE],
    trees: [PALM],
    smallObjects: [CRAB, ROCKS, STARFISH, LANTERN],
    details: [SHELL, RIPPLES, GRASS, GRAVEL, RIPPLES],
  },
  seaSprites: SEA_SPRITES,
};
