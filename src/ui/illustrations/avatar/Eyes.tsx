import type { ReactElement } from 'react';
import { Circle, Ellipse } from 'react-native-svg';
import { PALETTE } from '../illustrationPalette';
import { Stroke } from '../Stroke';
import type { ExpressionProps } from './AvatarExpression';

export function Eyes({ expression }: ExpressionProps): ReactElement {
  switch (expression) {
    case 'idle':
      return <OpenEyes />;
    case 'happy':
      return <Stroke d="M41.5 53q4.5-6 9 0M69.5 53q4.5-6 9 0" colour={PALETTE.ink} width={2.4} />;
    case 'asleep':
      return <Stroke d="M41.5 51q4.5 5 9 0M69.5 51q4.5 5 9 0" colour={PALETTE.ink} width={2.4} />;
    case 'puzzled':
      return (
        <>
          <OpenEyes />
          <Stroke d="M42 44.5q4 .3 7.5-2M70.5 41.5q4-3.2 8 .3" colour={PALETTE.ink} width={1.7} />
        </>
      );
  }
}

function OpenEyes(): ReactElement {
  return (
    <>
      <Ellipse cx={46} cy={52} rx={3.4} ry={4.2} fill={PALETTE.ink} />
      <Ellipse cx={74} cy={52} rx={3.4} ry={4.2} fill={PALETTE.ink} />
      <Circle cx={47.2} cy={50.4} r={1.3} fill={PALETTE.white} />
      <Circle cx={75.2} cy={50.4} r={1.3} fill={PALETTE.white} />
    </>
  );
}
