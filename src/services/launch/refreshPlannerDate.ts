import { calculateMomentum } from '../../domain/momentum/momentum';
import { getPlannerTime } from '../getPlannerTime';
import { reconcileReminders } from '../reminders/reconcileReminders';
import type { ServiceContext } from '../ServiceContext';
import { runWrite } from '../write/runWrite';

/**
 * Runs the write path without changes, which freezes ended days, scores today and reconciles
 * reminders. Never rejects: with a full disk the user can still read the current day.
 */
export async function refreshPlannerDate(context: ServiceContext): Promise<void> {
  if (!context.session.getState().isOnboarded) {
    refreshWithoutWrite(context);
    return;
  }
  try {
    await runWrite(context, () => ({}));
  } catch (error) {
    context.logError(error);
    refreshWithoutWrite(context);
  }
}

function refreshWithoutWrite(context: ServiceContext): void {
  const { today } = getPlannerTime(context);
  context.session.setState(({ todayMomentum }) => ({
    today,
    todayMomentum: todayMomentum.date === today ? todayMomentum : calculateMomentum(today, []),
    undoChangeSet: null,
  }));
  void reconcileReminders(context);
}
