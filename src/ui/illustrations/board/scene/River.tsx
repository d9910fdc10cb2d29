import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';
import type { Box, Point } from '../layout/geometry';
import type { BoardColours } from '../palettes/basePalette';
import { drawGraph } from './svgPaths';

interface RiverProps {
  bridge: Point;
  colours: BoardColours;
  bounds: Box;
}

export function River({ bridge, colours, bounds }: RiverProps): ReactElement {
  const drawCourse = (offset: number): string =>
    drawGraph(bounds, (x) => bridge.y + offset + 10 * Math.sin((x - bridge.x) / 52));
  return (
    <G fill="none" strokeLinecap="round">
      <Path d={drawCourse(0)} stroke={colours.bank} strokeWidth={46} />
      <Path d={drawCourse(0)} stroke={colours.waterShade} strokeWidth={36} />
      <Path d={drawCourse(3)} stroke={colours.water} strokeWidth={30} />
      <Path d={drawCourse(-3)} stroke={colours.foam} strokeWidth={1.8} strokeDasharray="16 58" />
      <Path d={drawCourse(8)} stroke={colours.foam} strokeWidth={1.8} strokeDasharray="8 41" />
    </G>
  );
}
