import type { ReactElement } from 'react';
import { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';
import { PALETTE } from '../illustrationPalette';
import { Sparkle } from '../Sparkle';
import { Stroke } from '../Stroke';
import { SpotCanvas, type SpotIllustrationProps } from './SpotCanvas';

const COLUMN_COUNT = 4;
const CELL_SIZE = 16;
const CELL_SPACING = 21;
const CELL_OPACITIES = [0.25, 0.6, 1, 0.4, 1, 0.8, 0.25, 0.6, 0.4, 1, 0.6, 0.25];

export function LockedCalendarIllustration({ size }: SpotIllustrationProps): ReactElement {
  return (
    <SpotCanvas size={size}>
      <Ellipse cx={102} cy={140} rx={48} ry={4.5} fill={PALETTE.shadow} />
      <G transform="translate(41 34) rotate(-6)">
        <Rect width={101} height={100} rx={12} fill={PALETTE.cream} stroke={PALETTE.creamDark} />
        <Path d="M-.5 23V12A12.5 12.5 0 0 1 12-.5h77A12.5 12.5 0 0 1 101.5 12v11z" fill={PALETTE.green} />
        <Stroke d="M26-5v13M75-5v13" colour={PALETTE.greenLight} width={6} />
        {CELL_OPACITIES.map((opacity, index) => {
          const x = 11 + (index % COLUMN_COUNT) * CELL_SPACING;
          const y = 32 + Math.floor(index / COLUMN_COUNT) * CELL_SPACING;
          return (
            <Rect
              key={index}
              transform={`translate(${x} ${y})`}
              width={CELL_SIZE}
              height={CELL_SIZE}
              rx={4.5}
              fill={PALETTE.green}
              fillOpacity={opacity}
            />
          );
        })}
      </G>
      <G transform="translate(121 97) rotate(8)">
        <Stroke d="M10 2v-9a11 11 0 0 1 22 0v9" colour={PALETTE.goldDark} width={6} />
        <Rect width={42} height={34} rx={9} fill={PALETTE.gold} />
        <Circle cx={21} cy={14} r={4.5} fill={PALETTE.brownDark} />
        <Stroke d="M21 15v8" colour={PALETTE.brownDark} width={4} />
      </G>
      <Sparkle x={163} y={38} radius={10} colour={PALETTE.gold} />
      <Sparkle x={30} y={108} radius={6} colour={PALETTE.gold} />
    </SpotCanvas>
  );
}
