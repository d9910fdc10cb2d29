import type { ReactElement } from 'react';
import type { MomentumDay } from '../../domain/momentum/momentum';
import { ListGroup } from '../../ui/primitives/ListGroup';
import { ListRow } from '../../ui/primitives/ListRow';
import { Typography } from '../../ui/primitives/Typography';
import { MOMENTUM_PARTS } from './momentumParts';

/** The three parts of a day's score, each with the way to earn it. */
export function MomentumBreakdown({ day }: { day: MomentumDay }): ReactElement {
  return (
    <ListGroup>
      {MOMENTUM_PARTS.map(({ field, label, icon, explanation, maxPoints }) => (
        <ListRow
          key={field}
          icon={icon}
          label={label}
          subtitle={explanation}
          trailing={
            <Typography variant="bodyStrong" tone={day[field] === maxPoints ? 'accent' : 'secondary'}>
              {day[field]}/{maxPoints}
            </Typography>
          }
        />
      ))}
    </ListGroup>
  );
}
