import type { ReactElement } from 'react';
import { Circle, G, Rect } from 'react-native-svg';
import { useTheme } from '../../theme/useTheme';
import { PALETTE } from '../illustrationPalette';
import { Sparkle } from '../Sparkle';
import { Stroke } from '../Stroke';
import { HandwrittenPage } from './HandwrittenPage';
import { SpotCanvas, type SpotIllustrationProps } from './SpotCanvas';

const ARROW_PATH = 'M88 19c14-12 34-8 42 12M121.5 28l9 4.5 3.5-9.5';

interface TaskCardProps {
  transform: string;
  titleWidth: number;
  isDone?: boolean;
}

function TaskCard({ transform, titleWidth, isDone = false }: TaskCardProps): ReactElement {
  const { colours } = useTheme();
  return (
    <G transform={transform}>
      <Rect transform="translate(0 2.5)" width={94} height={27} rx={9} fill={PALETTE.shadow} />
      <Rect width={94} height={27} rx={9} fill={PALETTE.white} />
      <Circle
        cx={15}
        cy={13.5}
        r={6.5}
        fill={isDone ? PALETTE.green : 'none'}
        stroke={PALETTE.green}
        strokeWidth={1.6}
      />
      {isDone && <Stroke d="M12 13.7l2.2 2.2 4-4.5" colour={PALETTE.white} width={1.7} />}
      <Stroke
        d={`M30 10.5h${titleWidth}`}
        colour={colours.paperText}
        width={3.6}
        opacity={isDone ? 0.35 : 1}
      />
      <Stroke d="M29.6 18h18" colour={PALETTE.greenLight} width={2.8} />
    </G>
  );
}

/** A handwritten checklist that becomes three tasks. */
export function ChecklistIllustration({ size }: SpotIllustrationProps): ReactElement {
  return (
    <SpotCanvas size={size}>
      <G transform="translate(9 33) rotate(-7)">
        <HandwrittenPage />
      </G>
      <Stroke d={ARROW_PATH} colour={PALETTE.orange} width={3.2} />
      <TaskCard transform="translate(98 43)" titleWidth={46} isDone />
      <TaskCard transform="translate(103 76)" titleWidth={36} />
      <TaskCard transform="translate(96 109)" titleWidth={50} />
      <Sparkle x={160} y={24} radius={9} colour={PALETTE.gold} />
      <Sparkle x={175} y={13} radius={4.5} colour={PALETTE.gold} />
    </SpotCanvas>
  );
}
