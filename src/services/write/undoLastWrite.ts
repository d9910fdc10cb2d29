import { invertChange } from '../../domain/RowChange';
import type { ServiceContext } from '../ServiceContext';
import { runWrite } from './runWrite';

/**
 * Restores the task and area rows of the latest committed write. Does nothing after an undo or a day
 * rollover, or when a write that is still in progress commits first.
 */
export async function undoLastWrite(context: ServiceContext): Promise<void> {
  const { undoChangeSet } = context.session.getState();
  await runWrite(context, (scope) => {
    const state = context.session.getState();
    const isDiscarded = state.undoChangeSet !== undoChangeSet || state.today !== scope.today;
    if (undoChangeSet === null || isDiscarded) return {};
    return {
      taskChanges: undoChangeSet.taskChanges.map(invertChange),
      areaChanges: undoChangeSet.areaChanges.map(invertChange),
      isIrreversible: true,
    };
  });
}
