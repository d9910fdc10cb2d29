import type { ReactElement } from 'react';
import { Ellipse, Path } from 'react-native-svg';
import { PALETTE } from '../../illustrationPalette';
import { Stroke } from '../../Stroke';
import type { ExpressionProps } from '../AvatarExpression';
import { CHARACTER_PALETTE } from './characterPalette';
import { Cheeks } from './Cheeks';
import { Mouth } from './Mouth';

const COLOURS = CHARACTER_PALETTE.rabbit;

const PATHS = {
  tail: 'M80 98a5.5 5.5 0 0 1 9.5-3 5 5 0 0 1 6 6.5 5 5 0 0 1-2.5 8 5.5 5.5 0 0 1-10 1.5z',
  torso: 'M45 72c-7 11-10 23-8 33 1 7 7 9 23 9s22-2 23-9c2-10-1-22-8-33z',
  feet: 'M42 111.5h10M68 111.5h10',
  toes: 'M42 113v2.5M46 113v2.5M74 113v2.5M78 113v2.5',
  ears: 'M38 36C27 26 20 8 27 2.5 35-2 48 13 51 29zM82 36c11-10 18-28 11-33.5C85-2 72 13 69 29z',
  innerEars: 'M41 31C33 23 27 10 30 7.5c4-2 13 10 16 21zM79 31c8-8 14-21 11-23.5-4-2-13 10-16 21z',
  head: 'M60 24c-18 0-28 10-30.5 24-1 4-3 7-3 11 0 12 15 18 33.5 18s33.5-6 33.5-18c0-4-2-7-3-11C88 34 78 24 60 24z',
  muzzle:
    'M60 40c-3 0-2.5 11-6.5 16-3 4-9 5-9 11 0 7 7 10 15.5 10s15.5-3 15.5-10c0-6-6-7-9-11-4-5-3.5-16-6.5-16z',
  whiskers: 'M30 60l-9-2M30.5 64.5l-8.5 2M90 60l9-2M89.5 64.5l8.5 2',
  nose: 'M56 60.5q4-2.3 8 0-1 4-4 4.7-3-.7-4-4.7z',
};

export function RabbitBody(): ReactElement {
  return (
    <>
      <Stroke d={PATHS.tail} colour={COLOURS.base} fill={COLOURS.muzzle} width={1.4} />
      <Path d={PATHS.torso} fill={COLOURS.base} />
      <Ellipse cx={60} cy={94} rx={12.5} ry={16} fill={COLOURS.muzzle} />
      <Stroke d={PATHS.feet} colour={COLOURS.shade} width={9} />
      <Stroke d={PATHS.toes} colour={PALETTE.shadow} width={1.2} />
    </>
  );
}

export function RabbitHead({ expression }: ExpressionProps): ReactElement {
  return (
    <>
      <Path d={PATHS.ears} fill={COLOURS.shade} />
      <Path d={PATHS.innerEars} fill={COLOURS.innerEar} />
      <Path d={PATHS.head} fill={COLOURS.base} />
      <Path d={PATHS.muzzle} fill={COLOURS.muzzle} />
      <Cheeks />
      <Stroke d={PATHS.whiskers} colour={COLOURS.shade} width={1.2} />
      <Mouth expression={expression} />
      <Path d={PATHS.nose} fill={COLOURS.nose} />
    </>
  );
}
