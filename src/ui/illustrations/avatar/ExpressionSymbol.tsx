import type { ReactElement } from 'react';
import { PALETTE } from '../illustrationPalette';
import { Stroke } from '../Stroke';
import type { ExpressionProps } from './AvatarExpression';

/** The "zz" or "?" beside the head, which keeps an expression readable behind dark glasses. */
export function ExpressionSymbol({ expression }: ExpressionProps): ReactElement | null {
  switch (expression) {
    case 'asleep':
      return <Stroke d="M102 33h5l-5 6h5M109 18h7.5l-7.5 9h7.5" colour={PALETTE.blueLight} width={1.9} />;
    case 'puzzled':
      return (
        <Stroke
          d="M101 20c2-7 13-5 12 2-.6 4.5-6.5 4-7.5 9.5M104.3 37.5v.1"
          colour={PALETTE.blueLight}
          width={3.2}
        />
      );
    case 'idle':
    case 'happy':
      return null;
  }
}
