import { invertChange } from '../../domain/RowChange';
import type { ServiceContext } from '../ServiceContext';
import { runWrite } from './runWrite';

/** Restores the task and area rows of the latest write. Does nothing after an undo or a day rollover. */
export async function undoLastWrite(context: ServiceContext): Promise<void> {
  await runWrite(context, (scope) => {
    const { undoChangeSet, today } = context.session.getState();
    if (undoChangeSet === null || today !== scope.today) return {};
    return {
      taskChanges: undoChangeSet.taskChanges.map(invertChange),
      areaChanges: undoChangeSet.areaChanges.map(invertChange),
      isIrreversible: true,
    };
  });
}
