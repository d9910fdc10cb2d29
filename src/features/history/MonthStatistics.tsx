import type { ReactElement } from 'react';
import { formatIsoDate } from '../../domain/dates/dateLabels';
import type { MonthSummary } from '../../domain/momentum/momentumHistory';
import { ListGroup } from '../../ui/primitives/ListGroup';
import { ListRow } from '../../ui/primitives/ListRow';

export function MonthStatistics({ month }: { month: MonthSummary }): ReactElement {
  const { monthKey, days, average, bestDay, activeDayCount } = month;
  return (
    <ListGroup>
      <ListRow
        icon="trending-up"
        label={`Average in ${formatIsoDate(`${monthKey}-01`, 'MMMM')}`}
        value={String(average ?? 'None')}
        emphasis="value"
      />
      <ListRow
        icon="award"
        label="Best day"
        value={bestDay ? `${formatIsoDate(bestDay.date, 'EEE d MMM')} · ${bestDay.total}` : 'None'}
        emphasis="value"
      />
      <ListRow
        icon="calendar"
        label="Active days"
        value={`${activeDayCount} of ${days.length}`}
        emphasis="value"
      />
    </ListGroup>
  );
}
