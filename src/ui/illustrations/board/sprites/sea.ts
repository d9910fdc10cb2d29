import { drawCircle, drawEllipse } from './shapes';
import type { Sprite, SpriteSet } from './Sprite';

export const SAILBOAT: Sprite = {
  width: 58,
  height: 68,
  shapes: [
    { fill: 'foam', opacity: 0.45, d: drawEllipse(0, 0, 31, 4) },
    { stroke: 'woodShade', strokeWidth: 2, d: 'M0-10v-56' },
    { fill: 'highlight', d: 'M3-60q20 18 22 44h-22z' },
    { fill: 'yellow', d: 'M-3-52v36h-21z' },
    { fill: 'roof', d: 'M-27-12h55q-4 12-14 12h-28q-9-2-13-12zM0-68l-11 4 11 4z' },
  ],
};

const WHALE: Sprite = {
  width: 72,
  height: 46,
  shapes: [
    { fill: 'foam', opacity: 0.45, d: drawEllipse(0, 0, 38, 4) },
    {
      fill: 'blueShade',
      d: 'M-33 0c-2-32 36-32 46-9q9 3 10-8-8-3-7-11 7 1 10 6 4-5 10-4 0 8-7 10 1 12-7 16z',
    },
    { fill: 'highlight', d: 'M-33-6q12 5 24 1-1 4-4 5h-20z' + drawCircle(-16, -12, 1.8) },
    { stroke: 'foam', strokeWidth: 2.4, d: 'M-13-28q0-16-9-11M-13-28q0-18 9-13' },
  ],
};

const BUOY: Sprite = {
  width: 24,
  height: 30,
  shapes: [
    { fill: 'foam', opacity: 0.45, d: drawEllipse(0, 0, 14, 3) },
    { fill: 'roof', d: 'M-9 0l6-22h6l6 22z' },
    { fill: 'highlight', d: 'M-7-8l2-7h10l2 7z' },
    { fill: 'lamp', d: drawCircle(0, -25, 3.4) },
  ],
};

const WAVE: Sprite = {
  width: 26,
  height: 8,
  shapes: [{ stroke: 'foam', strokeWidth: 1.8, opacity: 0.65, d: 'M-12-2q4 1 6-3 6 7 12 0 2 4 6 3' }],
};

export const SEA_SPRITES: SpriteSet = {
  largeObjects: [SAILBOAT, WHALE, BUOY],
  trees: [],
  smallObjects: [],
  details: [WAVE],
};
