import { type Box, listMultiples, type Point } from '../layout/geometry';

const SAMPLE_SPACING = 10;

export function drawPolyline(points: Point[]): string {
  return `M${points.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}`;
}

/** Plots `getY` from the left edge of `bounds` to the right edge, overshooting both. */
export function drawGraph({ left, right }: Box, getY: (x: number) => number): string {
  const samples = listMultiples(SAMPLE_SPACING, left - SAMPLE_SPACING, right + SAMPLE_SPACING);
  return drawPolyline(samples.map((x) => ({ x, y: getY(x) })));
}
