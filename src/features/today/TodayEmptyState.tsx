import type { ReactElement } from 'react';
import { EmptyPlanState } from '../empty-plan';

export function TodayEmptyState(): ReactElement {
  return <EmptyPlanState title="Nothing planned — add or scan a list." expression="asleep" />;
}
