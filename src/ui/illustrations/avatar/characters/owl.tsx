import type { ReactElement } from 'react';
import { Ellipse, Path } from 'react-native-svg';
import { PALETTE } from '../../illustrationPalette';
import { Stroke } from '../../Stroke';
import type { ExpressionProps } from '../AvatarExpression';
import { CHARACTER_PALETTE } from './characterPalette';
import { Cheeks } from './Cheeks';

const COLOURS = CHARACTER_PALETTE.owl;

const PATHS = {
  wings: 'M38 68C25 76 21 92 25 105c8-2 16-9 20-18zM82 68c13 8 17 24 13 37-8-2-16-9-20-18z',
  torso: 'M38 68c-4 9-5 18-3 27 3 13 12 18 25 18s22-5 25-18c2-9 1-18-3-27z',
  chestFeathers: 'M48 91q3 4 6 0M57 91q3 4 6 0M66 91q3 4 6 0M52.5 99q3 4 6 0M61.5 99q3 4 6 0',
  talons: 'M46 114l4-4v4.5M54 114l-4-4M66 114l4-4v4.5M74 114l-4-4',
  earTufts:
    'M29 44c-6-7-8-13-7-18l4 1q-2-6-.5-11C32 22 41 22 50 26zM91 44c6-7 8-13 7-18l-4 1q2-6 .5-11C88 22 79 22 70 26z',
  head: 'M60 24c-22 0-35 10-35 28 0 17 14 25 35 25s35-8 35-25c0-18-13-28-35-28z',
  face: 'M60 45c-7-13-30-10-30 8 0 14 14 20 30 20s30-6 30-20c0-18-23-21-30-8z',
  eyeRings: 'M46 52h.1M74 52h.1',
  beak: 'M55.5 59q4.5-3.5 9 0-1 4.5-4.5 7.5-3.5-3-4.5-7.5z',
  openBeak: 'M56 61h8c0 11-8 11-8 0z',
};

export function OwlBody(): ReactElement {
  return (
    <>
      <Path d={PATHS.wings} fill={COLOURS.shade} />
      <Path d={PATHS.torso} fill={COLOURS.base} />
      <Ellipse cx={60} cy={92} rx={17} ry={17} fill={COLOURS.chest} />
      <Stroke d={PATHS.chestFeathers} colour={COLOURS.base} width={1.5} />
      <Stroke d={PATHS.talons} colour={COLOURS.beak} width={3.6} />
    </>
  );
}

export function OwlHead({ expression }: ExpressionProps): ReactElement {
  return (
    <>
      <Path d={PATHS.earTufts} fill={COLOURS.shade} />
      <Path d={PATHS.head} fill={COLOURS.base} />
      <Path d={PATHS.face} fill={COLOURS.chest} />
      <Cheeks />
      <Stroke d={PATHS.eyeRings} colour={PALETTE.white} width={18} />
      {expression === 'happy' && (
        <Stroke d={PATHS.openBeak} colour={COLOURS.beak} fill={PALETTE.redDark} width={1.4} />
      )}
      <Stroke d={PATHS.beak} colour={COLOURS.beak} fill={COLOURS.beak} width={1} />
    </>
  );
}
