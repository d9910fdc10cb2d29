import { type ReactElement, useId } from 'react';
import { Defs, Use } from 'react-native-svg';
import type { LayerProps } from './LayerProps';
import { Shapes } from './Shapes';

/** Glows, shadows and smoke reach at most this far outside a sprite's collision box. */
const OVERDRAW_MARGIN = 24;

/** Defines each visible sprite once and instantiates it with `Use`, which keeps the native view count low. */
export function Scenery({ layout, boardStyle, bounds }: LayerProps): ReactElement {
  const idPrefix = useId();
  const placements = layout.placements.filter(
    ({ box }) => box.bottom + OVERDRAW_MARGIN > bounds.top && box.top - OVERDRAW_MARGIN < bounds.bottom,
  );
  const sprites = [...new Set(placements.map(({ sprite }) => sprite))];
  return (
    <>
      <Defs>
        {sprites.map(({ shapes }, index) => (
          <Shapes key={index} id={`${idPrefix}${index}`} shapes={shapes} boardStyle={boardStyle} />
        ))}
      </Defs>
      {placements.map(({ sprite, x, y, scale }, index) => (
        <Use
          key={index}
          href={`#${idPrefix}${sprites.indexOf(sprite)}`}
          transform={`translate(${x} ${y}) scale(${scale})`}
        />
      ))}
    </>
  );
}
