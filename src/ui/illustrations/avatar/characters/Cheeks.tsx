import type { ReactElement } from 'react';
import { Ellipse } from 'react-native-svg';
import { PALETTE } from '../../illustrationPalette';

export function Cheeks(): ReactElement {
  return (
    <>
      <Ellipse cx={37.5} cy={62} rx={4.5} ry={2.6} fill={PALETTE.pink} fillOpacity={0.75} />
      <Ellipse cx={82.5} cy={62} rx={4.5} ry={2.6} fill={PALETTE.pink} fillOpacity={0.75} />
    </>
  );
}
