import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

interface SparkleProps {
  x: number;
  y: number;
  radius: number;
  colour: string;
}

const PATH_RADIUS = 10;

/** A four-pointed star centred on (`x`, `y`). */
export function Sparkle({ x, y, radius, colour }: SparkleProps): ReactElement {
  return (
    <Path
      d="M0-10Q2-2 10 0Q2 2 0 10Q-2 2-10 0Q-2-2 0-10z"
      transform={`translate(${x} ${y}) scale(${radius / PATH_RADIUS})`}
      fill={colour}
    />
  );
}
