import type { ReactElement } from 'react';
import { Circle, G } from 'react-native-svg';
import { PALETTE } from '../illustrationPalette';
import { Stroke } from '../Stroke';
import { RuledPage } from './RuledPage';
import { SpotCanvas, type SpotIllustrationProps } from './SpotCanvas';

/** A page with only faint smudges, under a magnifying glass. */
export function BlankPageIllustration({ size }: SpotIllustrationProps): ReactElement {
  return (
    <SpotCanvas size={size}>
      <G transform="translate(42 30) rotate(-7)">
        <RuledPage />
        <Stroke d="M14 20h26M14 40h10M34 40h20M14 60h20" colour={PALETTE.navy} width={7} opacity={0.1} />
      </G>
      <Stroke d="M144 111l9 9" colour={PALETTE.greenDark} width={7} />
      <Stroke d="M153 120l14 14" colour={PALETTE.orange} width={12} />
      <Circle cx={124} cy={91} r={27} fill={PALETTE.white} stroke={PALETTE.green} strokeWidth={7} />
      <Stroke d="M116 84c1-10 17-9 16 1-.5 6-8 5-8 11M124 104v.1" colour={PALETTE.blueLight} width={4.6} />
    </SpotCanvas>
  );
}
