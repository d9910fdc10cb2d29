import type { ReactElement } from 'react';
import { formatCount } from '../../domain/text/formatCount';
import type { ServiceContext } from '../../services/ServiceContext';
import { carryOverdueTasks } from '../../services/tasks/carryTasks';
import { Banner } from '../../ui/primitives/Banner';
import { useServiceAction, useUndoToast } from '../session';

export function OverdueBanner({ overdueCount }: { overdueCount: number }): ReactElement {
  const { runAction } = useServiceAction();
  const showUndoToast = useUndoToast();

  async function carryAllTasks(context: ServiceContext): Promise<void> {
    const carriedCount = await carryOverdueTasks(context);
    if (carriedCount > 0) showUndoToast(`${formatCount(carriedCount, 'task')} carried to today`);
  }

  return (
    <Banner
      tone="warning"
      icon="clock"
      message={`${formatCount(overdueCount, 'task')} from earlier`}
      action={{ label: 'Carry all', onPress: () => runAction(carryAllTasks) }}
    />
  );
}
