import type { ReactElement } from 'react';
import { Circle, Ellipse, G, Path } from 'react-native-svg';
import { PALETTE } from '../illustrationPalette';
import { Sparkle } from '../Sparkle';
import { Stroke } from '../Stroke';
import { SpotCanvas, type SpotIllustrationProps } from './SpotCanvas';

export function BellIllustration({ size }: SpotIllustrationProps): ReactElement {
  return (
    <SpotCanvas size={size}>
      <Ellipse cx={100} cy={141} rx={32} ry={4} fill={PALETTE.shadow} />
      <G transform="rotate(10 100 76)">
        <Circle cx={100} cy={29} r={6.5} fill="none" stroke={PALETTE.goldDark} strokeWidth={4.5} />
        <Circle cx={104} cy={117} r={11} fill={PALETTE.brown} />
        <Path
          d="M100 34c-20 0-30 15-30 35 0 18-4 27-11 37h82c-7-10-11-19-11-37 0-20-10-35-30-35z"
          fill={PALETTE.gold}
        />
        <Path
          d="M104 34.2c18 2 26 16 26 34.8 0 18 4 27 11 37h-19c-9-24 3-55-18-71.8z"
          fill={PALETTE.goldDark}
          fillOpacity={0.35}
        />
        <Stroke d="M80 66q0-15 10-21M79.5 75v1" colour={PALETTE.highlight} width={4.5} />
        <Stroke d="M60 108h80" colour={PALETTE.goldDark} width={11} />
        <Circle cx={127} cy={43} r={13} fill={PALETTE.green} />
        <Stroke d="M121.5 44l4.5 3.5 6-9" colour={PALETTE.white} width={2.8} />
      </G>
      <Stroke
        d="M56 50q-8 11-7 24M44 43q-11 15-9 33M148 70q4 12-1 24M161 67q6 17-1 33"
        colour={PALETTE.greenLight}
        width={3.6}
      />
      <Sparkle x={162} y={30} radius={8} colour={PALETTE.gold} />
      <Sparkle x={42} y={120} radius={6} colour={PALETTE.gold} />
    </SpotCanvas>
  );
}
