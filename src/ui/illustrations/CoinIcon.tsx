import type { ReactElement } from 'react';
import { Circle } from 'react-native-svg';
import { DecorativeSvg } from './DecorativeSvg';
import { PALETTE } from './illustrationPalette';
import { Sparkle } from './Sparkle';

const DEFAULT_SIZE = 18;

/** Hidden from screen readers: the adjacent amount needs "coins" in its label. */
export function CoinIcon({ size = DEFAULT_SIZE }: { size?: number }): ReactElement {
  return (
    <DecorativeSvg width={size} height={size} viewBox="0 0 20 20">
      <Circle cx={10} cy={10} r={9} fill={PALETTE.gold} stroke={PALETTE.goldDark} strokeWidth={1.6} />
      <Circle cx={10} cy={10} r={6.4} fill={PALETTE.goldLight} />
      <Sparkle x={10} y={10} radius={4.8} colour={PALETTE.goldDark} />
    </DecorativeSvg>
  );
}
