import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';
import { PATH_WIDTH } from '../layout/getPathLayout';
import type { ColourName } from '../palettes/basePalette';
import type { LandscapeArtwork } from '../sprites/Sprite';
import type { LayerProps } from './LayerProps';
import { drawPolyline } from './svgPaths';

const BRIDGE_HALF_LENGTH = 36;

/** A dashed copy of the centre line, shifted by `transform`. */
interface Texture {
  colour: ColourName;
  strokeWidth: number;
  strokeDasharray: string;
  strokeLinecap?: 'butt';
  transform?: string;
}

const TEXTURES: Record<LandscapeArtwork['pathSurface'], Texture[]> = {
  gravel: [
    { colour: 'pathEdge', strokeWidth: 3.4, strokeDasharray: '1 43', transform: 'translate(9 9)' },
    { colour: 'pathEdge', strokeWidth: 2.4, strokeDasharray: '1 31', transform: 'translate(-11 -6)' },
  ],
  planks: [
    { colour: 'pathEdge', strokeWidth: PATH_WIDTH - 4, strokeDasharray: '1.4 10', strokeLinecap: 'butt' },
  ],
  dashes: [{ colour: 'pathEdge', strokeWidth: 3, strokeDasharray: '4 9' }],
  lights: [{ colour: 'lamp', strokeWidth: 3, strokeDasharray: '0.1 11' }],
};

export function BoardPath({ layout, boardStyle: { colours } }: Omit<LayerProps, 'bounds'>): ReactElement {
  const centreLine = drawPolyline(layout.pathPoints);
  return (
    <G fill="none" strokeLinejoin="round">
      <Path d={centreLine} stroke={colours.pathEdge} strokeWidth={PATH_WIDTH} transform="translate(0 1.5)" />
      <Path d={centreLine} stroke={colours.path} strokeWidth={PATH_WIDTH - 4} />
      {TEXTURES[layout.artwork.pathSurface].map(({ colour, ...strokeProps }, index) => (
        <Path key={index} d={centreLine} stroke={colours[colour]} strokeLinecap="round" {...strokeProps} />
      ))}
      {layout.bridges.map((bridge) => {
        const deck = drawPolyline(
          layout.pathPoints.filter(({ y }) => Math.abs(y - bridge.y) < BRIDGE_HALF_LENGTH),
        );
        return (
          <G key={bridge.y}>
            <Path d={deck} stroke={colours.woodShade} strokeWidth={PATH_WIDTH + 12} />
            <Path d={deck} stroke={colours.wood} strokeWidth={PATH_WIDTH + 2} strokeDasharray="8 1.5" />
          </G>
        );
      })}
    </G>
  );
}
