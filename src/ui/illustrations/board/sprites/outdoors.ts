import { createGlow, createShadow, drawCircle, drawDots, drawEllipse, embedSprite } from './shapes';
import type { Sprite } from './Sprite';

export const ROCKS: Sprite = {
  width: 36,
  height: 19,
  shapes: [
    createShadow(19),
    { fill: 'stone', d: 'M-17 0l3-12 9-7 10 3 5 16z' },
    { fill: 'stoneShade', d: 'M-5-19l10 3 3 9 6-2 4 9h-20l2-10z' },
  ],
};

export const GRAVEL: Sprite = {
  width: 18,
  height: 7,
  shapes: [
    { fill: 'groundDetail', opacity: 0.7, d: drawEllipse(-4, -3, 4, 2.4) + drawEllipse(5, 0, 2.6, 1.6) },
  ],
};

export const RIPPLES: Sprite = {
  width: 32,
  height: 8,
  shapes: [
    { stroke: 'groundDetail', strokeWidth: 1.5, opacity: 0.7, d: 'M-15-5q6-4 12-1t11-1M-5 1q5-3 10-1t10-1' },
  ],
};

export const LANTERN: Sprite = {
  width: 28,
  height: 48,
  shapes: [
    createShadow(9),
    ...createGlow(6, -31, 22),
    { stroke: 'woodShade', strokeWidth: 2.8, d: 'M-6 0v-41q0-6 6-6t6 6' },
    { fill: 'lamp', stroke: 'woodShade', d: 'M1-37h10l-1.5 12h-7z' },
    { fill: 'ink', d: 'M-1-36l7-6 7 6zM2-26h8v2.5h-8z' },
  ],
};

export const SIGNPOST: Sprite = {
  width: 30,
  height: 36,
  shapes: [
    createShadow(9),
    { fill: 'woodShade', d: 'M-2 0v-36h4v36z' },
    { fill: 'wood', d: 'M-11-33h21l5 4.5-5 4.5h-21zM10-21h-19l-5 4 5 4h19z' },
    { stroke: 'wall', strokeWidth: 1.3, d: 'M-6-28.5h13M-6-17h11' },
  ],
};

const CAMPFIRE: Sprite = {
  width: 24,
  height: 26,
  shapes: [
    ...createGlow(0, -9, 28),
    { stroke: 'woodShade', strokeWidth: 4, d: 'M-10 0l20-5M10 0l-20-5' },
    { fill: 'flame', d: 'M0-3c-11-1-9-11-5-15l2 3q0-7 4-11c1 7 15 20-1 23z' },
    { fill: 'lamp', d: 'M0-3q-7-4 0-12 7 8 0 12z' },
  ],
};

export const CAMP: Sprite = {
  width: 108,
  height: 52,
  shapes: [
    { fill: 'shadow', opacity: 0.14, d: drawEllipse(-13, -7, 43, 6) },
    { fill: 'roofShade', d: 'M-29-48h34l22 40h-56z' },
    { fill: 'roof', d: 'M-52-7l23-41 23 41z' },
    { fill: 'ink', d: 'M-39-7q8-12 10-27 2 15 10 27z' },
    { stroke: 'woodShade', strokeWidth: 2, d: 'M-32-53l3 5 3-5M5-48v-4' },
    ...embedSprite(CAMPFIRE, 41, 0),
  ],
};

export const POND: Sprite = {
  width: 124,
  height: 62,
  shapes: [
    { fill: 'bank', d: 'M-62-28c0-22 30-32 58-29s66 4 66 29-32 28-56 27-68 0-68-27z' },
    { fill: 'waterShade', d: 'M-56-28c0-18 27-27 52-24s60 3 60 24-29 23-50 22-62 0-62-22z' },
    { fill: 'water', d: 'M-55-24c4-16 28-23 51-20s55 2 59 20c-4 17-29 19-49 18s-57 0-61-18z' },
    { stroke: 'foam', strokeWidth: 2, opacity: 0.75, d: 'M-38-28h16M-30-21h18M20-15h13' },
  ],
};

export const DUCK_POND: Sprite = {
  ...POND,
  shapes: [
    ...POND.shapes,
    { fill: 'leaf', d: drawEllipse(-10, -13, 7, 3) + drawEllipse(40, -28, 6, 2.8) },
    { fill: 'highlight', d: 'M3-33q8 3 19-3 0 12-11 12-10 0-8-9z' + drawCircle(5, -37, 4.5) },
    { fill: 'orange', d: 'M1-39l-5 2.5 5 1.5z' },
    { fill: 'ink', d: drawDots(0.9, [4, -38]) },
    { stroke: 'pine', strokeWidth: 1.6, d: 'M-52-12l-3-22M-47-9v-30M-43-8l4-17' },
    { stroke: 'woodShade', strokeWidth: 3.6, d: 'M-54.5-30l-1-6M-47-35v-7' },
  ],
};

export const LOG_CABIN: Sprite = {
  width: 92,
  height: 76,
  shapes: [
    createShadow(45),
    { fill: 'stoneShade', d: 'M17-48v-22h10v28z' },
    { fill: 'highlight', opacity: 0.5, d: drawCircle(24, -77, 4) + drawCircle(31, -86, 5.5) },
    { fill: 'wood', d: 'M-35 0v-34l35-29 35 29v34z' },
    {
      stroke: 'woodShade',
      strokeWidth: 1.2,
      d: 'M-36-8h72M-36-16h72M-36-24h72M-35-32h70M-26-40h52M-17-48h34',
    },
    { fill: 'roofShade', d: 'M0-72l46 38-5 6-41-32-41 32-5-6z' },
    { fill: 'ink', d: 'M-23 0v-20a8 8 0 0 1 16 0v20z' },
    ...createGlow(15, -19, 22),
    { fill: 'lamp', d: 'M6-27h18v15h-18z' + drawCircle(0, -44, 5) },
    { stroke: 'woodShade', strokeWidth: 1.6, d: 'M6-27h18v15h-18zM15-27v15M6-19.5h18' },
  ],
};
