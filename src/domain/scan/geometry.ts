import type { PageTransform } from './PageLayout';
import type { Point } from './RecognizedLine';

export interface Bounds {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export type Corners = readonly [Point, Point, Point, Point];

export function getDistance(first: Point, second: Point): number {
  return Math.hypot(second.x - first.x, second.y - first.y);
}

export function getMidpoint(first: Point, second: Point): Point {
  return { x: (first.x + second.x) / 2, y: (first.y + second.y) / 2 };
}

export function getBounds(points: readonly Point[]): Bounds {
  const bounds = { left: Infinity, top: Infinity, right: -Infinity, bottom: -Infinity };
  for (const { x, y } of points) {
    if (x < bounds.left) bounds.left = x;
    if (x > bounds.right) bounds.right = x;
    if (y < bounds.top) bounds.top = y;
    if (y > bounds.bottom) bounds.bottom = y;
  }
  return bounds;
}

/** Returns the corners clockwise from the top left. */
export function getCorners({ left, top, right, bottom }: Bounds): Corners {
  return [
    { x: left, y: top },
    { x: right, y: top },
    { x: right, y: bottom },
    { x: left, y: bottom },
  ];
}

/** Rotates the point clockwise about the origin by `angle` radians. */
export function rotatePoint({ x, y }: Point, angle: number): Point {
  const cosine = Math.cos(angle);
  const sine = Math.sin(angle);
  return { x: x * cosine - y * sine, y: x * sine + y * cosine };
}

export function toPagePoint({ x, y }: Point, { skewAngle, lineHeight }: PageTransform): Point {
  return rotatePoint({ x: x / lineHeight, y: y / lineHeight }, -skewAngle);
}

export function toImagePoint({ x, y }: Point, { skewAngle, lineHeight }: PageTransform): Point {
  return rotatePoint({ x: x * lineHeight, y: y * lineHeight }, skewAngle);
}
