import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';
import type { BoardStyle } from '../palettes/getBoardStyle';
import type { Shape } from '../sprites/Sprite';

const OUTLINE_WIDTH = 1.1;

interface ShapesProps {
  shapes: Shape[];
  boardStyle: BoardStyle;
  id?: string;
  transform?: string;
}

export function Shapes({
  shapes,
  boardStyle: { colours, effect },
  ...groupProps
}: ShapesProps): ReactElement {
  return (
    <G {...groupProps}>
      {shapes.map(({ fill, stroke, strokeWidth = OUTLINE_WIDTH, opacity, ...pathProps }, index) => {
        const outlineColour = effect === 'outlines' && opacity === undefined ? colours.ink : 'none';
        return (
          <Path
            key={index}
            {...pathProps}
            fill={fill ? colours[fill] : 'none'}
            fillOpacity={opacity}
            stroke={stroke ? colours[stroke] : outlineColour}
            strokeOpacity={opacity}
            strokeWidth={strokeWidth}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        );
      })}
    </G>
  );
}
