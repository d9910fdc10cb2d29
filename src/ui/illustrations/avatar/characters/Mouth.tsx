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
        <Path d="M56 68.6q2.5 0 4-2.3 1.5 2.3 4 2.3c-.3 6.5-7.7 6.5-8 0z" fill={PALETTE.red} />
      )}
      <Stroke d="M54 67.5q3.5 3 6-1.5 2.5 4.5 6 1.5" colour={PALETTE.ink} width={1.5} />
    </>
  );
}
