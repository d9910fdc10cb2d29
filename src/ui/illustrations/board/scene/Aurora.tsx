import { type ReactElement, useId } from 'react';
import { Defs, LinearGradient, Path, Stop } from 'react-native-svg';
import { type Box, listMultiples } from '../layout/geometry';
import type { BoardColours } from '../palettes/basePalette';
import { drawPolyline } from './svgPaths';

const RAY_SPACING = 1.25;
const RAY_HEIGHT = 60;
const RIBBONS = [
  { baseY: -100, phase: 2.4 },
  { baseY: -70, phase: 0 },
];

interface AuroraProps {
  colours: BoardColours;
  bounds: Box;
}

/** A wavy lower edge and a serrated upper edge, whose teeth read as vertical rays. */
function drawRibbon({ left, right }: Box, baseY: number, phase: number): string {
  const lowerEdge = listMultiples(RAY_SPACING, left, right).map((x) => ({
    x,
    y: baseY + 13 * Math.sin(x / 58 + phase) + 5 * Math.sin(x / 21 + phase),
  }));
  const upperEdge = lowerEdge.map(({ x, y }, index) => ({
    x,
    y: y - RAY_HEIGHT * (index % 2 === 0 ? 0.3 : 0.8 + 0.2 * Math.sin(x / 7 + phase)),
  }));
  return `${drawPolyline([...lowerEdge, ...upperEdge.reverse()])}z`;
}

export function Aurora({ colours, bounds }: AuroraProps): ReactElement {
  const gradientId = useId();
  return (
    <>
      <Defs>
        <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={colours.petal} stopOpacity={0} />
          <Stop offset={0.35} stopColor={colours.petal} stopOpacity={0.2} />
          <Stop offset={0.8} stopColor={colours.crystal} stopOpacity={0.45} />
        </LinearGradient>
      </Defs>
      {RIBBONS.map(({ baseY, phase }) => (
        <Path key={baseY} d={drawRibbon(bounds, baseY, phase)} fill={`url(#${gradientId})`} />
      ))}
    </>
  );
}
