import type { ReactElement, ReactNode } from 'react';
import { Path } from 'react-native-svg';
import { useTheme } from '../../theme/useTheme';
import { DecorativeSvg } from '../DecorativeSvg';

export interface SpotIllustrationProps {
  /** The height. The width is 1.25 times as large. */
  size?: number;
}

const DEFAULT_SIZE = 144;
const CANVAS_WIDTH = 200;
const CANVAS_HEIGHT = 160;

/** The canvas and tinted backdrop that every spot illustration shares. */
export function SpotCanvas({
  size = DEFAULT_SIZE,
  children,
}: SpotIllustrationProps & { children: ReactNode }): ReactElement {
  const { colours } = useTheme();
  return (
    <DecorativeSvg
      width={(size * CANVAS_WIDTH) / CANVAS_HEIGHT}
      height={size}
      viewBox={`0 0 ${CANVAS_WIDTH} ${CANVAS_HEIGHT}`}
    >
      <Path
        d="M104 5c44 0 80 28 80 72 0 48-36 79-86 79-46 0-82-26-82-69C16 40 56 5 104 5z"
        fill={colours.accentContainer}
      />
      {children}
    </DecorativeSvg>
  );
}
