import type { ReactElement } from 'react';
import { MAX_MOMENTUM } from '../../domain/momentum/momentum';
import { ProgressRing } from '../../ui/primitives/ProgressRing';
import { Typography } from '../../ui/primitives/Typography';
import { useIsSmallScreen } from '../../ui/theme/useIsSmallScreen';

const REGULAR_RING = { size: 76, strokeWidth: 8, textVariant: 'title' } as const;
const SMALL_RING = { size: 60, strokeWidth: 6, textVariant: 'heading' } as const;

export function MomentumRing({ total }: { total: number }): ReactElement {
  const { textVariant, ...dimensions } = useIsSmallScreen() ? SMALL_RING : REGULAR_RING;
  return (
    <ProgressRing progress={total / MAX_MOMENTUM} {...dimensions}>
      <Typography variant={textVariant} allowFontScaling={false}>
        {total}
      </Typography>
    </ProgressRing>
  );
}
