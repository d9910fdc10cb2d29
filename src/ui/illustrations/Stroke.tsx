import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

interface StrokeProps {
  d: string;
  colour: string;
  width: number;
  fill?: string;
  opacity?: number;
}

/** A path with round caps and joins, unfilled by default. */
export function Stroke({ d, colour, width, fill = 'none', opacity }: StrokeProps): ReactElement {
  return (
    <Path
      d={d}
      stroke={colour}
      strokeWidth={width}
      strokeLinecap="round"
      strokeLinejoin="round"
      fill={fill}
      opacity={opacity}
    />
  );
}
