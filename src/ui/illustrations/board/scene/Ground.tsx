import { type ReactElement, useId } from 'react';
import { Defs, LinearGradient, Path, Stop } from 'react-native-svg';
import { type Box, listMultiples } from '../layout/geometry';
import type { LayerProps } from './LayerProps';
import { Shapes } from './Shapes';
import { drawGraph } from './svgPaths';

const HILL_SPACING = 170;
const HILL_AMPLITUDE = 24;

function drawGround(bounds: Box): string {
  return `${drawGraph(bounds, (x) => -2 - 6 * Math.cos(x / 70))}V${bounds.bottom + HILL_SPACING}H${bounds.left - HILL_SPACING}z`;
}

/** The shaded area behind the hill whose crest is at `crestY`. */
function drawValley(bounds: Box, crestY: number): string {
  const phase = (crestY / HILL_SPACING) * 2.3;
  const crest = drawGraph(bounds, (x) => crestY + HILL_AMPLITUDE * Math.sin(x / 85 + phase));
  return `${crest}V${crestY - HILL_SPACING}H${bounds.left}z`;
}

export function Ground({ boardStyle, bounds }: Omit<LayerProps, 'layout'>): ReactElement {
  const gradientId = useId();
  const { groundShade } = boardStyle.colours;
  const crestYs = listMultiples(HILL_SPACING, Math.max(bounds.top, HILL_SPACING), bounds.bottom);
  return (
    <>
      <Defs>
        <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={groundShade} stopOpacity={0} />
          <Stop offset={1} stopColor={groundShade} stopOpacity={0.9} />
        </LinearGradient>
      </Defs>
      <Shapes shapes={[{ fill: 'ground', d: drawGround(bounds) }]} boardStyle={boardStyle} />
      {crestYs.map((crestY) => (
        <Path key={crestY} d={drawValley(bounds, crestY)} fill={`url(#${gradientId})`} />
      ))}
    </>
  );
}
