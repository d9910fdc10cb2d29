import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';
import { PALETTE } from '../../illustrationPalette';
import { Stroke } from '../../Stroke';
import type { ExpressionProps } from '../AvatarExpression';
import { CHARACTER_PALETTE } from './characterPalette';
import { Cheeks } from './Cheeks';
import { Mouth } from './Mouth';

const COLOURS = CHARACTER_PALETTE.raccoon;

const PATHS = {
  tail: 'M42 104A26 26 0 0 1 16 78',
  tailTip: 'M6.5 78a9.5 9.5 0 0 1 19 0z',
  torso: 'M44 72c-7 11-10 24-8 34 1 6 7 8 24 8s23-2 24-8c2-10-1-23-8-34z',
  chest: 'M50 76c-4 14-2 31 10 31s14-17 10-31z',
  paws: 'M46.5 111.5h6M67.5 111.5h6',
  ears: 'M29 42c-6-9-6-19-2-25 9-2 19 3 24 11zM91 42c6-9 6-19 2-25-9-2-19 3-24 11z',
  innerEars: 'M33 36c-4-5-4-10-2.5-14.5 5 0 10 2.5 13 7zM87 36c4-5 4-10 2.5-14.5-5 0-10 2.5-13 7z',
  head: 'M60 24c-18 0-29 8-34 22l-8 10 5 1-4 6c12 9 25 14 41 14s29-5 41-14l-4-6 5-1-8-10c-5-14-16-22-34-22z',
  face: 'M60 47c-5-12-21-13-29-1-3 5-7 12-7 20 11 7.5 22 11 36 11s25-3.5 36-11c0-8-4-15-7-20-8-12-24-11-29 1z',
  mask: 'M60 50c-6-1-8-7-16-7S31 50 27 59c10 6 22 3 28-2q5-4 10 0c6 5 18 8 28 2-4-9-9-16-17-16s-10 6-16 7z',
  foreheadStripe: 'M60 29c-5 6-4 15-3 23h6c1-8 2-17-3-23z',
  eyePatches: 'M46 52h.1M74 52h.1',
  nose: 'M55.5 60q4.5-2.5 9 0-1 4.5-4.5 5-3.5-.5-4.5-5z',
};

export function RaccoonBody(): ReactElement {
  return (
    <>
      <Stroke d={PATHS.tail} colour={COLOURS.shade} width={19} />
      <Path
        d={PATHS.tail}
        fill="none"
        stroke={COLOURS.stripe}
        strokeWidth={19}
        strokeDasharray={[6.9, 6.9]}
      />
      <Path d={PATHS.tailTip} fill={COLOURS.stripe} />
      <Path d={PATHS.torso} fill={COLOURS.base} />
      <Path d={PATHS.chest} fill={COLOURS.muzzle} />
      <Stroke d={PATHS.paws} colour={COLOURS.stripe} width={9} />
    </>
  );
}

export function RaccoonHead({ expression }: ExpressionProps): ReactElement {
  return (
    <>
      <Path d={PATHS.ears} fill={COLOURS.shade} />
      <Path d={PATHS.innerEars} fill={COLOURS.stripe} />
      <Path d={PATHS.head} fill={COLOURS.base} />
      <Path d={PATHS.face} fill={COLOURS.muzzle} />
      <Cheeks />
      <Path d={PATHS.mask} fill={COLOURS.stripe} />
      <Path d={PATHS.foreheadStripe} fill={COLOURS.stripe} />
      <Stroke d={PATHS.eyePatches} colour={COLOURS.muzzle} width={12.6} />
      <Mouth expression={expression} />
      <Path d={PATHS.nose} fill={PALETTE.ink} />
    </>
  );
}
