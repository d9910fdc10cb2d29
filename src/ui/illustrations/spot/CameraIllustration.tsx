import type { ReactElement } from 'react';
import { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';
import { PALETTE } from '../illustrationPalette';
import { Sparkle } from '../Sparkle';
import { Stroke } from '../Stroke';
import { SpotCanvas, type SpotIllustrationProps } from './SpotCanvas';

export function CameraIllustration({ size }: SpotIllustrationProps): ReactElement {
  return (
    <SpotCanvas size={size}>
      <Ellipse cx={100} cy={137} rx={46} ry={4.5} fill={PALETTE.shadow} />
      <G transform="rotate(-6 100 84)">
        <Rect transform="translate(54 40)" width={16} height={12} rx={3.5} fill={PALETTE.red} />
        <Path d="M77 50l5-12q2-4 6-4h24q4 0 6 4l5 12z" fill={PALETTE.green} />
        <Rect transform="translate(43 47)" width={114} height={77} rx={15} fill={PALETTE.greenLight} />
        <Path d="M43 70h114v39a15 15 0 0 1-15 15H58a15 15 0 0 1-15-15z" fill={PALETTE.green} />
        <Rect transform="translate(131 54)" width={16} height={10} rx={3.5} fill={PALETTE.goldLight} />
        <Circle cx={101} cy={89} r={29} fill={PALETTE.shadow} />
        <Circle cx={100} cy={86} r={29} fill={PALETTE.cream} />
        <Circle cx={100} cy={86} r={19} fill={PALETTE.navy} stroke={PALETTE.ink} strokeWidth={6} />
        <Circle cx={100} cy={86} r={8} fill={PALETTE.ink} />
        <Circle cx={107} cy={79} r={4.5} fill={PALETTE.white} />
        <Stroke d="M88.5 89q2 7 9 8.5" colour={PALETTE.blueLight} width={2.2} />
      </G>
      <Sparkle x={161} y={31} radius={12} colour={PALETTE.gold} />
      <Sparkle x={176} y={52} radius={5} colour={PALETTE.gold} />
      <Sparkle x={30} y={108} radius={6} colour={PALETTE.gold} />
    </SpotCanvas>
  );
}
