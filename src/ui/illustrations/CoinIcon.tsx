import type { ReactElement } from 'react';
import { Circle, Path } from 'react-native-svg';
import { DecorativeSvg } from './DecorativeSvg';
import { PALETTE } from './illustrationPalette';

const DEFAULT_SIZE = 18;

/** Hidden from screen readers: the adjacent amount needs "coins" in its label. */
export function CoinIcon({ size = DEFAULT_SIZE }: { size?: number }): ReactElement {
  return (
    <DecorativeSvg width={size} height={size} viewBox="0 0 20 20">
      <Circle cx={10} cy={10} r={9} fill={PALETTE.gold} stroke={PALETTE.goldDark} strokeWidth={1.6} />
      <Circle cx={10} cy={10} r={6.4} fill={PALETTE.goldLight} />
      <Path d="M10 5.2q.9 3.9 4.8 4.8-3.9.9-4.8 4.8-.9-3.9-4.8-4.8 3.9-.9 4.8-4.8z" fill={PALETTE.goldDark} />
    </DecorativeSvg>
  );
}
