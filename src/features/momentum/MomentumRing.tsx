import type { ReactElement } from 'react';
import { MAX_MOMENTUM } from '../../domain/momentum/momentum';
import { ProgressRing } from '../../ui/primitives/ProgressRing';
import { Typography } from '../../ui/primitives/Typography';

const RING_SIZE = 76;
const RING_STROKE_WIDTH = 8;

export function MomentumRing({ total }: { total: number }): ReactElement {
  return (
    <ProgressRing progress={total / MAX_MOMENTUM} size={RING_SIZE} strokeWidth={RING_STROKE_WIDTH}>
      <Typography variant="title" allowFontScaling={false}>
        {total}
      </Typography>
    </ProgressRing>
  );
}
