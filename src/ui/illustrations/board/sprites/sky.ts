import { createGlow, drawCircle, drawDots, embedSprite } from './shapes';
import type { Shape, Sprite } from './Sprite';

const CLOUD: Sprite = {
  width: 54,
  height: 24,
  shapes: [
    { fill: 'highlight', d: 'M-22 0a7 7 0 0 1 2-13 14 14 0 0 1 26-3 10 10 0 0 1 15 6 5 5 0 0 1 2 10z' },
  ],
};

export const CLOUDS: Shape[] = [
  ...embedSprite(CLOUD, -96, -80, 0.8),
  ...embedSprite(CLOUD, 166, -108, 0.75),
  ...embedSprite(CLOUD, -262, -128),
  ...embedSprite(CLOUD, 280, -140, 1.1),
];

export const SUN: Shape[] = [
  ...createGlow(86, -111, 38, 'sun'),
  { fill: 'sun', d: drawCircle(86, -111, 16) },
];

export const MOON: Shape[] = [
  ...SUN,
  { fill: 'shadow', opacity: 0.1, d: drawCircle(80, -115, 4) + drawDots(2.4, [92, -108], [84, -103]) },
];

export const SETTING_SUN: Shape[] = [
  ...createGlow(92, -76, 130, 'sun'),
  ...createGlow(92, -76, 60, 'sun'),
  { fill: 'sun', d: drawCircle(92, -76, 42) },
  { stroke: 'ink', strokeWidth: 1.5, d: 'M134-138q5-4 8 2 3-6 8-2M156-148q4-3 6 2 2-5 6-2' },
];
