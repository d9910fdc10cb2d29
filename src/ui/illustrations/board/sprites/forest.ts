import { MOUNTAINS, WOODED_HILLS } from './horizons';
import { CAMP, DUCK_POND, LANTERN, LOG_CABIN, SIGNPOST } from './outdoors';
import { BUSH, createMushrooms, createPoplar, createRoundTree, GRASS, PINE, ROUND_TREE } from './plants';
import { createGlow, createShadow, drawDots, drawEllipse, embedSprite } from './shapes';
import type { LandscapeArtwork, Sprite } from './Sprite';

const MAPLE = createRoundTree('leafAccent', 'leafAccentShade');
const BIRCH = createPoplar('yellow', 'yellowShade', 'wall');
const TOADSTOOLS = createMushrooms('roof');

const PUMPKIN: Sprite = {
  width: 30,
  height: 25,
  shapes: [
    createShadow(15),
    { stroke: 'pineShade', strokeWidth: 3, d: 'M0-18q0-5 4-6' },
    { fill: 'orangeShade', d: 'M0-18c-19-6-19 22 0 18 19 4 19-24 0-18z' },
    { fill: 'orange', d: drawEllipse(0, -9, 6.5, 9.5) },
  ],
};

const LOG: Sprite = {
  width: 46,
  height: 20,
  shapes: [
    createShadow(23),
    { fill: 'woodShade', d: 'M-16-14h16l4-6 5 2-2 4h10c7 1 7 13 0 14h-33z' },
    {
      fill: 'wallShade',
      stroke: 'wood',
      strokeWidth: 1.4,
      d: drawEllipse(-16, -7, 5.5, 6.5) + drawEllipse(-16, -7, 2, 2.6),
    },
    { stroke: 'wood', strokeWidth: 1.2, d: 'M-6-9h14M2-5h14' },
  ],
};

const HEDGEHOG: Sprite = {
  width: 34,
  height: 21,
  shapes: [
    createShadow(15),
    { fill: 'woodShade', d: 'M-8 0l-2-15 5 1 1-6 4 4 4-5 2 6 6-2-1 6 6 1-4 4 3 6z' },
    { fill: 'wall', d: 'M-17-4l9-8q7 4 4 12-9 1-13-4z' },
    { fill: 'ink', d: drawDots(1.3, [-17, -4], [-9, -6]) },
  ],
};

const FALLEN_LEAVES: Sprite = {
  width: 24,
  height: 13,
  shapes: [
    { fill: 'leafAccent', d: 'M-12-4q2-8 10-6-2 8-10 6z' },
    { fill: 'leaf', d: 'M2-4q7-3 10 4-7 3-10-4z' },
  ],
};

const TREEHOUSE: Sprite = {
  width: 170,
  height: 186,
  shapes: [
    createShadow(62),
    {
      fill: 'leafAccent',
      d: 'M-62-84a25 25 0 0 1-14-45 28 28 0 0 1 32-34 34 34 0 0 1 52-14 30 30 0 0 1 44 18 26 26 0 0 1 26 34 23 23 0 0 1-16 41q-62 14-124 0z',
    },
    {
      fill: 'leaf',
      d: 'M-76-129a28 28 0 0 1 32-34 34 34 0 0 1 52-14 30 30 0 0 1 44 18 20 20 0 0 1-8 34l-78 16a25 25 0 0 1-42-20z',
    },
    {
      fill: 'highlight',
      opacity: 0.35,
      d:
        drawEllipse(-20, -168, 13, 7) +
        drawEllipse(-56, -143, 8, 6) +
        drawDots(3.5, [24, -166], [-38, -152], [64, -118]),
    },
    {
      fill: 'woodShade',
      d: 'M-32 2q18-10 17-42-2-16-30-34l8-5 27 17h20l28-17 7 6q-28 17-30 33 0 32 19 42-16 2-24-3-10 7-20 0-8 5-22 3z',
    },
    { fill: 'wood', d: 'M-31-70v-38l31-24 31 24v38z' },
    { stroke: 'woodShade', strokeWidth: 1, d: 'M-31-80h62M-31-90h62M-31-100h62M-28-110h56' },
    { fill: 'pineShade', d: 'M0-142l42 34-5 7-37-28-37 28-5-7z' },
    ...createGlow(0, -94, 36),
    {
      fill: 'lamp',
      stroke: 'woodShade',
      strokeWidth: 2,
      d: 'M-8-70v-20a8 8 0 0 1 16 0v20z' + drawDots(4.5, [-20, -95], [20, -95], [0, -113]),
    },
    {
      stroke: 'wallShade',
      strokeWidth: 2.2,
      d: 'M-46-69v-13h32v13M-35-82v13M-24-82v13M46-69v-13h-32v13M35-82v13M24-82v13M-7-64v64M7-64v64M-7-54h14M-7-43h14M-7-32h14M-7-21h14M-7-10h14',
    },
    { fill: 'wood', d: 'M-52-71h104v7h-104z' },
    { stroke: 'woodShade', strokeWidth: 1.4, d: 'M56-84v60M72-86v62M-62-84v16' },
    { fill: 'roof', d: 'M52-25h24v4h-24z' },
    ...createGlow(-62, -63, 16),
    { fill: 'lamp', d: drawEllipse(-62, -63, 5, 6) },
    ...embedSprite(PUMPKIN, -46, 5, 0.9),
    ...embedSprite(TOADSTOOLS, 48, 7, 0.7),
  ],
};

export const FOREST: LandscapeArtwork = {
  horizon: [
    ...MOUNTAINS,
    ...WOODED_HILLS,
    ...embedSprite(MAPLE, -108, 8, 0.55),
    ...embedSprite(BIRCH, 124, 8, 0.55),
  ],
  landmark: TREEHOUSE,
  pathSurface: 'gravel',
  riverBendIndexes: [3, 8],
  landSprites: {
    largeObjects: [LOG_CABIN, CAMP, DUCK_POND],
    trees: [ROUND_TREE, MAPLE, BIRCH, PINE],
    smallObjects: [TOADSTOOLS, BIRCH, PUMPKIN, MAPLE, LOG, LANTERN, ROUND_TREE, HEDGEHOG, BUSH, SIGNPOST],
    details: [FALLEN_LEAVES, GRASS, FALLEN_LEAVES],
  },
};
