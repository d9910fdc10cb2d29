import type { ColourName } from '../palettes/basePalette';
import { createShadow, drawDots, drawEllipse } from './shapes';
import type { Sprite } from './Sprite';

export function createRoundTree(crown: ColourName, crownShade: ColourName): Sprite {
  return {
    width: 54,
    height: 66,
    shapes: [
      createShadow(19),
      {
        fill: crownShade,
        d: 'M-14-19a13 13 0 0 1-9-23 14 14 0 0 1 11-16 14 14 0 0 1 25 0 14 14 0 0 1 10 16 13 13 0 0 1-9 23q-14 5-28 0z',
      },
      {
        fill: crown,
        d: 'M-23-42a14 14 0 0 1 11-16 14 14 0 0 1 25 0 11 11 0 0 1-1 18 12 12 0 0 1-17 8 12 12 0 0 1-18-10z',
      },
      { fill: 'highlight', opacity: 0.28, d: drawEllipse(-4, -56, 6, 4) + drawDots(2.2, [-14, -48]) },
      { fill: 'woodShade', d: 'M-4.5 0q2-9 1.5-17l-7-9 2-2 8 7 6-9 2.5 1.5-5.5 11.5q-.5 8 1.5 17z' },
    ],
  };
}

export function createPoplar(crown: ColourName, crownShade: ColourName, trunk: ColourName): Sprite {
  return {
    width: 32,
    height: 72,
    shapes: [
      createShadow(13),
      { fill: crown, d: 'M0-72c9 4 16 26 16 41 0 12-7 18-16 18s-16-6-16-18c0-15 7-37 16-41z' },
      { fill: crownShade, d: 'M0-72c9 4 16 26 16 41 0 12-7 18-16 18 6-16 6-40 0-59z' },
      { stroke: trunk, strokeWidth: 2.8, d: 'M0-1v-42M0-21l7-8M0-30l-6-7' },
    ],
  };
}

export function createFlowers(petal: ColourName): Sprite {
  return {
    width: 22,
    height: 17,
    shapes: [
      { stroke: 'groundDetail', strokeWidth: 1.5, d: 'M-6 0l-1-8M1 0v-13M7 1l1-6' },
      { fill: petal, d: drawDots(3.5, [-7, -8], [1, -14], [8, -6]) },
      { fill: 'yellowShade', d: drawDots(1.3, [-7, -8], [1, -14], [8, -6]) },
    ],
  };
}

export function createMushrooms(cap: ColourName): Sprite {
  return {
    width: 34,
    height: 26,
    shapes: [
      createShadow(15),
      { fill: 'wall', d: 'M-8 0l1-14h6l1 14zM9 1l.5-8h4l.5 8z' },
      { fill: cap, d: 'M-17-13c0-17 26-17 26 0q-13 4-26 0zM5-6c0-10 13-10 13 0q-6 2-13 0z' },
      { fill: 'highlight', d: drawDots(1.7, [-10, -17], [-4, -21], [2, -16], [12, -9]) },
    ],
  };
}

export const ROUND_TREE = createRoundTree('leaf', 'leafShade');

export const PINE: Sprite = {
  width: 46,
  height: 68,
  shapes: [
    createShadow(19),
    { fill: 'woodShade', d: 'M-3 0v-12h6v12z' },
    { fill: 'pine', d: 'M0-68l13 21h-5l11 18h-6l11 18q-24 6-48 0l11-18h-6l11-18h-5z' },
    { fill: 'pineShade', d: 'M0-68l13 21h-5l11 18h-6l11 18q-12 3-24 3v-17l-13-4h13v-15l-8-3h8z' },
  ],
};

export const PALM: Sprite = {
  width: 60,
  height: 74,
  shapes: [
    createShadow(17),
    { fill: 'wood', d: 'M-9 0q-2-32 9-55l5 2q-8 24-5 53z' },
    { stroke: 'woodShade', strokeWidth: 1.2, d: 'M-8-10h6M-8-20l6 1M-6-30l5 1M-4-40l4 1' },
    {
      fill: 'leafShade',
      d: 'M2-55q-22-2-25 22 11-15 25-22zM2-55q22 0 23 23-9-15-23-23zM2-55q0-20 18-20-8 8-18 20z',
    },
    {
      fill: 'leaf',
      d: 'M2-55q-20-15-34 6 17-7 34-6zM2-55q20-16 31 5-15-6-31-5zM2-55q-2-22-22-17 13 6 22 17z',
    },
    { fill: 'woodShade', d: drawDots(3, [-1, -52], [5, -51]) },
  ],
};

export const BUSH: Sprite = {
  width: 40,
  height: 24,
  shapes: [
    createShadow(20),
    { fill: 'leafShade', d: 'M-14 0a8 8 0 0 1 1-15 11 11 0 0 1 21-2 9 9 0 0 1 7 17z' },
    { fill: 'leaf', d: 'M-13-15a11 11 0 0 1 21-2q-2 9-10 6-8 3-11-4z' },
    { fill: 'petal', d: drawDots(1.8, [-11, -6], [-3, -17], [4, -6], [13, -10]) },
  ],
};

export const GRASS: Sprite = {
  width: 14,
  height: 9,
  shapes: [{ stroke: 'groundDetail', strokeWidth: 1.6, d: 'M-3 0q0-4-3-6M0 0v-9M3 0q0-4 3-6' }],
};

export const FERN: Sprite = {
  width: 32,
  height: 22,
  shapes: [
    { fill: 'pineShade', d: 'M0 0q-6-13-17-7 7 7 17 7zM0 0q6-13 17-7-7 7-17 7zM0 0q-7-12 0-23 7 11 0 23z' },
    { fill: 'pine', d: 'M0 0q-1-16-13-18 1 12 13 18zM0 0q1-16 13-18-1 12-13 18z' },
  ],
};

/** A row of distant conifers for a horizon. */
export const TREE_LINE: Sprite = {
  width: 80,
  height: 46,
  shapes: [
    {
      fill: 'pineShade',
      d: 'M-42 0l9-15h-5l8-14h-4l9-17 9 17h-4l8 14h-5l6 10 4-7h-4l7-11h-3l7-13 7 13h-3l7 11h-4l6 9 4-6h-3l9-17 9 17h-3l6 9z',
    },
  ],
};
