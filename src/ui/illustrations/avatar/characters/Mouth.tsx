import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';
import { PALETTE } from '../../illustrationPalette';
import { Stroke } from '../../Stroke';
import type { ExpressionProps } from '../AvatarExpression';

/** Attaches to a nose whose lower tip is at (60, 65). */
export function Mouth({ expression }: ExpressionProps): ReactElement {
  if (expression === 'puzzled') {
    return <Stroke d="M60 65v3.4M56 70q4-2.6 8.5-1" colour={PALETTE.ink} width={1.5} />;
  }
  return (
    <>
      {expression === 'happy' && (
        <Path
          d="M56 68.6q2.500 0 4-2.300 1.500 2.300 4 2.300c-.3 6.500-7.700 6.500-8 0z"
          fill={PALETTE.red}
        />
      )}
      <Stroke d="M54 67.500q3.500 3 6-1.500 2.500 4.500 6 1.500" colour={PALETTE.ink} width={1.5} />
    </>
  );
}
