import { isEntitlementActive } from '../../domain/subscription/Entitlement';
import { saveAreaChanges } from '../../repositories/areaRepository';
import { saveTaskChanges } from '../../repositories/tasks/taskRepository';
import { getPlannerTime } from '../getPlannerTime';
import { freezeEndedDays, updateTodayMomentum } from '../momentum/momentumWrites';
import { reconcileReminders } from '../reminders/reconcileReminders';
import { updateRewards } from '../rewards/updateRewards';
import type { ChangeSet, ServiceContext } from '../ServiceContext';
import type { WriteScope } from './WriteScope';

interface WritePlan extends Partial<ChangeSet> {
  /** Set by an operation that writes other tables itself, which undo would not restore. */
  isIrreversible?: boolean;
}

/** Reads what it needs and returns the task and area rows to change. */
type WriteOperation<Output> = (scope: WriteScope) => Output | Promise<Output>;

/**
 * The one write path. In a single transaction it freezes ended days, saves the changes of
 * `operation`, and derives rewards and Momentum from them. After the commit it publishes the result
 * to the session and starts reminder reconciliation. Resolves with the output of `operation`.
 */
export async function runWrite<Output extends WritePlan>(
  context: ServiceContext,
  operation: WriteOperation<Output>,
): Promise<Output> {
  const { database, session, createUuid } = context;
  const { output, milestones, today, todayMomentum } = await database.runTransaction(async (executor) => {
    const time = getPlannerTime(context);
    const isPro = isEntitlementActive(session.getState().entitlement, time.now);
    const scope: WriteScope = { ...time, executor, isPro, createUuid };

    await freezeEndedDays(scope);
    const output = await operation(scope);
    const { taskChanges = [], areaChanges = [] } = output;
    await saveAreaChanges(executor, areaChanges);
    await saveTaskChanges(executor, taskChanges);
    const milestones = await updateRewards(scope, taskChanges);
    const todayMomentum = await updateTodayMomentum(scope);
    return { output, milestones, today: time.today, todayMomentum };
  });

  session.setState((state) => ({
    today,
    todayMomentum,
    milestones,
    undoChangeSet: getUndoChangeSet(output, today === state.today ? state.undoChangeSet : null),
    commitCount: state.commitCount + 1,
  }));
  void reconcileReminders(context);
  return output;
}

/** A write that changed nothing, such as a repeated tap, keeps `previousChangeSet`. */
function getUndoChangeSet(plan: WritePlan, previousChangeSet: ChangeSet | null): ChangeSet | null {
  const { taskChanges = [], areaChanges = [], isIrreversible = false } = plan;
  if (isIrreversible) return null;
  return taskChanges.length + areaChanges.length > 0 ? { taskChanges, areaChanges } : previousChangeSet;
}
