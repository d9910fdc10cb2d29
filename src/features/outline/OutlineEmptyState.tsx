import type { ReactElement } from 'react';
import { EmptyPlanState } from '../empty-plan';

export function OutlineEmptyState({ hasCompletedTasks }: { hasCompletedTasks: boolean }): ReactElement {
  return hasCompletedTasks ? (
    <EmptyPlanState title="All done here" message="Add whatever comes next." expression="happy" />
  ) : (
    <EmptyPlanState
      title="No tasks here yet"
      message="Add one, then break it into steps."
      expression="idle"
    />
  );
}
