import { getQuotaMonthKey } from '../../domain/quota/importQuota';
import { filterByOutcome } from '../../domain/review/lineOutcome';
import type { Review } from '../../domain/review/Review';
import { createInsertChange, getSavedRows } from '../../domain/RowChange';
import type { Task } from '../../domain/tasks/Task';
import type { TaskChange } from '../../domain/tasks/TaskChange';
import { ValidationError } from '../../domain/ValidationError';
import { hasImportRecord, saveImportRecords } from '../../repositories/importRecordRepository';
import { STORED_LAST_IMPORT_AREA_ID, writeStoredValue } from '../../repositories/storedValues';
import { saveTaskChanges } from '../../repositories/tasks/taskRepository';
import type { ServiceContext } from '../ServiceContext';
import { planClosing } from '../tasks/closeTasks';
import { runWrite } from '../write/runWrite';
import type { WriteScope } from '../write/WriteScope';
import { readImportQuota } from './getImportQuota';
import { planNewTasks } from './planNewTasks';

export interface ImportSummary {
  createdTasks: Task[];
  completedTasks: Task[];
  /** The free imports left after this one, or null for a Pro user. */
  remainingCount: number | null;
}

type ImportResult =
  ({ status: 'imported' } & ImportSummary) | { status: 'quotaExceeded' | 'alreadyImported' };

interface ImportPlan {
  result: ImportResult;
  taskChanges?: TaskChange[];
  isIrreversible?: boolean;
}

/**
 * Checks the quota, creates and completes the tasks of `review` and records the import, in one transaction.
 * `reminderOffsetMin` applies to the new tasks that have a time.
 */
export async function importChecklist(
  context: ServiceContext,
  review: Review,
  reminderOffsetMin: number | null = null,
): Promise<ImportResult> {
  const { result } = await runWrite(context, (scope) => writeImport(scope, review, reminderOffsetMin));
  if (result.status === 'imported') {
    // The tasks are committed, so a failure to store the next Review's default must not reject.
    await writeStoredValue(context.keyValueStore, STORED_LAST_IMPORT_AREA_ID, review.areaId).catch(
      context.logError,
    );
  }
  return result;
}

async function writeImport(
  scope: WriteScope,
  review: Review,
  reminderOffsetMin: number | null,
): Promise<ImportPlan> {
  const { executor, now, isPro } = scope;
  if (await hasImportRecord(executor, review.id)) return { result: { status: 'alreadyImported' } };
  const quota = await readImportQuota(executor, now);
  if (!isPro && quota.remainingCount === 0) return { result: { status: 'quotaExceeded' } };

  const createdTasks = await planNewTasks(scope, review, reminderOffsetMin);
  // Saved before the completions are planned, so that a next occurrence copies its new subtasks too.
  await saveTaskChanges(executor, createdTasks.map(createInsertChange));
  const completionChanges = await planCompletions(scope, review);
  const completedTasks = getSavedRows(completionChanges).filter((task) => task.status === 'done');
  const lineCount = createdTasks.length + completedTasks.length;
  if (lineCount === 0) throw new ValidationError('There is nothing new to import.');

  await saveImportRecords(executor, [
    { id: review.id, monthKey: getQuotaMonthKey(now), createdAt: now.toISOString(), lineCount },
  ]);
  const remainingCount = isPro ? null : quota.remainingCount - 1;
  return {
    result: { status: 'imported', createdTasks, completedTasks, remainingCount },
    taskChanges: completionChanges,
    isIrreversible: true,
  };
}

function planCompletions(scope: WriteScope, { lines }: Review): Promise<TaskChange[]> {
  const taskIds = filterByOutcome(lines, 'complete').flatMap((line) => line.match?.id ?? []);
  return planClosing(scope, taskIds, {
    status: 'done',
    includesOpenDescendants: false,
    createsOccurrences: true,
  });
}
