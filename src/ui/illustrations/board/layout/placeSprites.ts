import type { Sprite, SpriteSet } from '../sprites/Sprite';
import { createRandom } from './createRandom';
import { type Box, doBoxesOverlap, listMultiples, type Point } from './geometry';

export interface Placement extends Point {
  sprite: Sprite;
  scale: number;
  box: Box;
}

interface PlacementRule {
  category: keyof SpriteSet;
  /** Map area per sprite, in square units. */
  areaPerSprite: number;
  attemptCount: number;
  scaleVariation: number;
  /** The fraction of a sprite's width that must lie between its centre and the map's edge. */
  edgeMarginRatio: number;
}

/** Largest first, so that small sprites fill the gaps. */
const PLACEMENT_RULES: PlacementRule[] = [
  {
    category: 'largeObjects',
    areaPerSprite: 75_000,
    attemptCount: 60,
    scaleVariation: 0,
    edgeMarginRatio: 0.58,
  },
  { category: 'trees', areaPerSprite: 12_500, attemptCount: 12, scaleVariation: 0.2, edgeMarginRatio: 0.1 },
  {
    category: 'smallObjects',
    areaPerSprite: 16_000,
    attemptCount: 16,
    scaleVariation: 0.08,
    edgeMarginRatio: 0.7,
  },
  { category: 'details', areaPerSprite: 6500, attemptCount: 5, scaleVariation: 0.15, edgeMarginRatio: 0.5 },
];

const ROW_HEIGHT = 190;
const SPRITE_MARGIN = 2;
const MIN_BASE_Y = 26;
const RANDOM_SEED = 20_270;

export function createPlacement(sprite: Sprite, { x, y }: Point, scale = 1): Placement {
  const halfWidth = (sprite.width * scale) / 2 + SPRITE_MARGIN;
  const top = y - sprite.height * scale - SPRITE_MARGIN;
  return {
    sprite,
    x,
    y,
    scale,
    box: { left: x - halfWidth, top, right: x + halfWidth, bottom: y + 2 * SPRITE_MARGIN },
  };
}

function findPlacement(
  sprite: Sprite,
  rule: PlacementRule,
  row: Box,
  obstacles: Box[],
  getRandom: () => number,
): Placement | undefined {
  const getRandomBetween = (min: number, max: number): number => min + (max - min) * getRandom();
  const edgeMargin = sprite.width * rule.edgeMarginRatio;
  const minY = Math.max(row.top, rule.category === 'largeObjects' ? MIN_BASE_Y + sprite.height : MIN_BASE_Y);
  for (let attempt = 0; attempt < rule.attemptCount; attempt += 1) {
    const x = getRandomBetween(row.left + edgeMargin, row.right - edgeMargin);
    const y = getRandomBetween(minY, row.bottom);
    const placement = createPlacement(sprite, { x, y }, 1 + getRandomBetween(-1, 1) * rule.scaleVariation);
    if (!obstacles.some((obstacle) => doBoxesOverlap(obstacle, placement.box))) {
      return placement;
    }
  }
  return undefined;
}

/** Scatters `spriteSet` over `bounds` row by row. No sprite overlaps one of `obstacles` or another sprite. */
export function placeSprites(spriteSet: SpriteSet, bounds: Box, obstacles: Box[]): Placement[] {
  const getRandom = createRandom(RANDOM_SEED);
  const rowArea = (bounds.right - bounds.left) * ROW_HEIGHT;
  const occupiedBoxes = [...obstacles];
  const placements: Placement[] = [];

  for (const rule of PLACEMENT_RULES) {
    const sprites = spriteSet[rule.category];
    let placedCount = 0;
    for (const top of listMultiples(ROW_HEIGHT, bounds.top, bounds.bottom - ROW_HEIGHT)) {
      const row = { ...bounds, top, bottom: top + ROW_HEIGHT };
      const nearbyBoxes = occupiedBoxes.filter(
        (box) => box.bottom > top - ROW_HEIGHT && box.top < row.bottom + 2 * SPRITE_MARGIN,
      );
      for (let index = 0; index < Math.round(rowArea / rule.areaPerSprite); index += 1) {
        const sprite = sprites[placedCount % sprites.length];
        const placement = sprite && findPlacement(sprite, rule, row, nearbyBoxes, getRandom);
        if (placement) {
          placements.push(placement);
          occupiedBoxes.push(placement.box);
          nearbyBoxes.push(placement.box);
          placedCount += 1;
        }
      }
    }
  }
  return placements;
}
