import type { ReactElement } from 'react';
import { HEADLAND_TOP } from '../layout/getBoardLayout';
import type { Shape } from '../sprites/Sprite';
import type { LayerProps } from './LayerProps';
import { Shapes } from './Shapes';
import { drawPolyline } from './svgPaths';

export function Sea({ layout, boardStyle, bounds }: LayerProps): ReactElement {
  const closingEdges = `H${2 * bounds.right}V${HEADLAND_TOP}z`;

  function drawShore(getOffset: (y: number) => number): string {
    return drawPolyline(layout.shorePoints.map(({ x, y }) => ({ x: x + getOffset(y), y })));
  }

  // Deep water curves away from the shore near the horizon, so that it has no straight top edge.
  function drawDeepWater(offset: number): string {
    return drawShore((y) => offset + bounds.right * Math.exp(-y / 40)) + closingEdges;
  }

  const shoreline = drawShore(() => 0);
  const shapes: Shape[] = [
    { fill: 'bank', opacity: 0.9, d: drawShore(() => -13) + closingEdges },
    { fill: 'water', stroke: 'water', d: shoreline + closingEdges },
    { fill: 'waterShade', opacity: 0.35, d: drawDeepWater(30) },
    { fill: 'waterShade', opacity: 0.45, d: drawDeepWater(72) },
    { stroke: 'foam', strokeWidth: 4, d: shoreline },
  ];
  return <Shapes shapes={shapes} boardStyle={boardStyle} />;
}
