import { getPlannerDate } from '../../domain/dates/plannerDate';
import { DEFAULT_SETTINGS } from '../../domain/settings/Settings';
import { compactDatabase } from '../../repositories/compactDatabase';
import { deleteAllRows } from '../../repositories/deleteAllRows';
import type { ServiceContext } from '../ServiceContext';
import { refreshEntitlement } from '../subscription/entitlement';

/**
 * Returns the app to a fresh install. A rejection means that nothing changed. Once the rows are
 * deleted every other store is attempted, and `isComplete` is false when one of them failed.
 * Bypasses `runWrite`, which would store a Momentum row for today.
 */
export async function deleteAllData(context: ServiceContext): Promise<{ isComplete: boolean }> {
  const { database, storageQueue, keyValueStore, reminderQueue, notifications, temporaryFiles } = context;
  await database.runTransaction(deleteAllRows);
  resetSession(context);

  const results = await Promise.allSettled([
    database.runQuery(compactDatabase),
    storageQueue.enqueue(() => keyValueStore.removeAllItems()),
    reminderQueue.enqueue(() => notifications.clearAllReminders()),
    temporaryFiles.deleteAllFiles(),
  ]);
  const failures = results.filter((result) => result.status === 'rejected');
  for (const failure of failures) context.logError(failure.reason);

  // A subscription belongs to the store account. Not awaited, because the store may be slow.
  void refreshEntitlement(context);
  return { isComplete: failures.length === 0 };
}

function resetSession({ session, clock }: ServiceContext): void {
  session.setState((state) => ({
    isOnboarded: false,
    today: getPlannerDate(clock.getNow(), DEFAULT_SETTINGS),
    settings: DEFAULT_SETTINGS,
    entitlement: null,
    isPro: false,
    hasSchedulingFailure: false,
    undoChangeSet: null,
    milestones: [],
    commitCount: state.commitCount + 1,
  }));
}
