/** A position in map units: x = 0 is the centre line, y = 0 is the horizon, and y grows downwards. */
export interface Point {
  x: number;
  y: number;
}

export interface Box {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export interface Size {
  width: number;
  height: number;
}

export function doBoxesOverlap(first: Box, second: Box): boolean {
  return (
    first.top < second.bottom &&
    second.top < first.bottom &&
    first.left < second.right &&
    second.left < first.right
  );
}

export function createSquare({ x, y }: Point, radius: number): Box {
  return { left: x - radius, top: y - radius, right: x + radius, bottom: y + radius };
}

export function getDistance(first: Point, second: Point): number {
  return Math.hypot(second.x - first.x, second.y - first.y);
}

export function interpolatePoint(start: Point, end: Point, ratio: number): Point {
  'worklet';
  return { x: start.x + (end.x - start.x) * ratio, y: start.y + (end.y - start.y) * ratio };
}

export function clampValue(value: number, min: number, max: number): number {
  'worklet';
  return Math.max(min, Math.min(max, value));
}

/** Returns the multiples of `step` that cover `min` to `max`: `listMultiples(10, 5, 25)` is 0, 10, 20, 30. */
export function listMultiples(step: number, min: number, max: number): number[] {
  const firstIndex = Math.floor(min / step);
  return Array.from(
    { length: Math.ceil(max / step) - firstIndex + 1 },
    (_, index) => (firstIndex + index) * step,
  );
}
