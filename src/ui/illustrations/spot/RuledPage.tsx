import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';
import { PALETTE } from '../illustrationPalette';
import { Stroke } from '../Stroke';

const OUTLINE_PATH = 'M5 0h72q5 0 5 5v89l-14 14H5q-5 0-5-5V5q0-5 5-5z';

/** An 82 × 108 sheet at the origin, with rules at y = 28, 48, 68 and 88. */
export function RuledPage(): ReactElement {
  return (
    <>
      <Path d={OUTLINE_PATH} transform="translate(1.5 3.5)" fill={PALETTE.shadow} />
      <Stroke d={OUTLINE_PATH} colour={PALETTE.creamDark} fill={PALETTE.cream} width={1} />
      <Stroke d="M7 28h68M7 48h68M7 68h68M7 88h68" colour={PALETTE.blueLight} width={1} opacity={0.45} />
      <Path d="M82 94l-14 14V98q0-4 4-4z" fill={PALETTE.creamDark} />
    </>
  );
}
