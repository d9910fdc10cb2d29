import type { ReactElement } from 'react';
import { Circle, Ellipse, Path } from 'react-native-svg';
import { PALETTE } from '../../illustrationPalette';
import { Stroke } from '../../Stroke';
import type { ExpressionProps } from '../AvatarExpression';
import { CHARACTER_PALETTE } from './characterPalette';
import { Cheeks } from './Cheeks';
import { Mouth } from './Mouth';

const COLOURS = CHARACTER_PALETTE.bear;

const PATHS = {
  arms: 'M40 82q-7 6-9 15M80 82q7 6 9 15',
  torso: 'M42 71c-7 10-10 22-8 32 2 9 10 11 26 11s24-2 26-11c2-10-1-22-8-32z',
  feet: 'M43 109.5h5M72 109.5h5',
  pawPads: 'M44 111h3M73 111h3',
  head: 'M60 24c-21 0-33 12-35 29-1.5 16 14 24 35 24s36.5-8 35-24c-2-17-14-29-35-29z',
  nose: 'M54.3 59.5c0-3.5 11.4-3.5 11.4 0 0 3-3.5 5.7-5.7 5.7s-5.7-2.7-5.7-5.7z',
};

export function BearBody(): ReactElement {
  return (
    <>
      <Stroke d={PATHS.arms} colour={COLOURS.shade} width={12} />
      <Path d={PATHS.torso} fill={COLOURS.base} />
      <Ellipse cx={60} cy={95} rx={15} ry={15.5} fill={COLOURS.muzzle} />
      <Stroke d={PATHS.feet} colour={COLOURS.shade} width={13} />
      <Stroke d={PATHS.pawPads} colour={COLOURS.muzzle} width={5} />
    </>
  );
}

export function BearHead({ expression }: ExpressionProps): ReactElement {
  return (
    <>
      <Circle cx={33} cy={29} r={8.5} fill={COLOURS.muzzle} stroke={COLOURS.shade} strokeWidth={5.5} />
      <Circle cx={87} cy={29} r={8.5} fill={COLOURS.muzzle} stroke={COLOURS.shade} strokeWidth={5.5} />
      <Path d={PATHS.head} fill={COLOURS.base} />
      <Ellipse cx={60} cy={64} rx={14} ry={11} fill={COLOURS.muzzle} />
      <Cheeks />
      <Mouth expression={expression} />
      <Path d={PATHS.nose} fill={PALETTE.ink} />
    </>
  );
}
