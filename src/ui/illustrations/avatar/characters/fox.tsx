import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';
import { PALETTE } from '../../illustrationPalette';
import { Stroke } from '../../Stroke';
import type { ExpressionProps } from '../AvatarExpression';
import { CHARACTER_PALETTE } from './characterPalette';
import { Cheeks } from './Cheeks';
import { Mouth } from './Mouth';

const COLOURS = CHARACTER_PALETTE.fox;

const PATHS = {
  tail: 'M74 112c22 4 40-8 39-30-.3-6-2-11-5-15-6 9-16 10-21 18-4 6-5 12-13 14z',
  tailTip: 'M108 67c3 4 4.7 9 5 15q.2 3.6-.4 7l-5-4-3 4-3-6-6 1 .3-6.8c4.1-2.9 8.6-5.1 12.1-10.2z',
  torso: 'M44 72c-6 12-9 24-7 34 1 6 6 8 23 8s22-2 23-8c2-10-1-22-7-34z',
  chest: 'M50 76c-2 16 2 28 10 32 8-4 12-16 10-32z',
  paws: 'M47.5 111.5h5M67.5 111.5h5',
  ears: 'M28 44C23 30 23 18 27 10c1-2 3-2 5-1 9 4 16 11 20 19zM92 44c5-14 5-26 1-34-1-2-3-2-5-1-9 4-16 11-20 19z',
  innerEars: 'M32 36c-3-8-3-14-1.5-20 6 3 10 7 13 12zM88 36c3-8 3-14 1.5-20-6 3-10 7-13 12z',
  head: 'M60 24c-19 0-31 10-34 24-1 4-4 7-7 9 8 13 24 20 41 20s33-7 41-20c-3-2-6-5-7-9-3-14-15-24-34-24z',
  muzzle: 'M19 57c12-2 24-1 33 4 3 1.5 5 1 8-1 3 2 5 2.5 8 1 9-5 21-6 33-4-8 13-24 20-41 20s-33-7-41-20z',
  nose: 'M55.5 60q4.5-2.5 9 0-1 4.5-4.5 5-3.5-.5-4.5-5z',
};

export function FoxBody(): ReactElement {
  return (
    <>
      <Stroke d={PATHS.tail} colour={COLOURS.shade} fill={COLOURS.shade} width={1.6} />
      <Path d={PATHS.tailTip} fill={PALETTE.cream} />
      <Path d={PATHS.torso} fill={COLOURS.base} />
      <Path d={PATHS.chest} fill={PALETTE.cream} />
      <Stroke d={PATHS.paws} colour={COLOURS.paw} width={9} />
    </>
  );
}

export function FoxHead({ expression }: ExpressionProps): ReactElement {
  return (
    <>
      <Path d={PATHS.ears} fill={COLOURS.shade} />
      <Path d={PATHS.innerEars} fill={PALETTE.ink} />
      <Path d={PATHS.head} fill={COLOURS.base} />
      <Path d={PATHS.muzzle} fill={PALETTE.cream} />
      <Cheeks />
      <Mouth expression={expression} />
      <Path d={PATHS.nose} fill={PALETTE.ink} />
    </>
  );
}
