import type { Backup, BackupLists, BackupTask } from '../domain/backup/Backup';
import { forEachPage, type ProgressListener, ROWS_PER_PAGE } from '../domain/backup/progressReporting';
import { createInsertChange } from '../domain/RowChange';
import type { SqlExecutor } from '../platform/Database';
import { saveAreaChanges, selectAreas } from './areaRepository';
import { saveAwards, selectAllAwards } from './awardRepository';
import { saveImportRecords, selectImportRecords } from './importRecordRepository';
import { saveMomentumDays, selectMomentumDays } from './momentumRepository';
import { saveOwnedCosmetics, selectOwnedCosmetics } from './ownedCosmeticRepository';
import { saveProgress, selectProgress } from './progressRepository';
import { selectNumber } from './sql';
import { saveTaskChanges } from './tasks/taskRepository';
import { selectTasks, TASK_COLUMNS } from './tasks/taskTable';

type BackupRows = BackupLists & Pick<Backup, 'progress'>;

const ALL_DATES = { startDate: '0000-01-01', endDate: '9999-12-31' };

export async function selectBackupRows(
  executor: SqlExecutor,
  onProgress: ProgressListener,
): Promise<BackupRows> {
  return {
    progress: await selectProgress(executor),
    areas: await selectAreas(executor),
    tasks: await selectTasksInRowOrder(executor, onProgress),
    awards: await selectAllAwards(executor),
    momentumDays: await selectMomentumDays(executor, ALL_DATES),
    importRecords: await selectImportRecords(executor),
    ownedCosmetics: await selectOwnedCosmetics(executor),
  };
}

/** Must run in a transaction, because a task can refer to one that is inserted after it. */
export async function insertBackupRows(
  executor: SqlExecutor,
  rows: BackupRows,
  onProgress: ProgressListener,
): Promise<void> {
  const tasks = [...rows.tasks].sort((first, second) => first.rowIndex - second.rowIndex);
  await saveProgress(executor, rows.progress);
  await saveAreaChanges(executor, rows.areas.map(createInsertChange));
  await forEachPage(tasks, onProgress, (page) => saveTaskChanges(executor, page.map(createInsertChange)));
  await saveAwards(executor, rows.awards);
  await saveMomentumDays(executor, rows.momentumDays);
  await saveImportRecords(executor, rows.importRecords);
  await saveOwnedCosmetics(executor, rows.ownedCosmetics);
}

async function selectTasksInRowOrder(
  executor: SqlExecutor,
  onProgress: ProgressListener,
): Promise<BackupTask[]> {
  const taskCount = await selectNumber(executor, 'SELECT count(*) FROM tasks');
  const tasks: BackupTask[] = [];
  for (let startIndex = 0; startIndex < taskCount; startIndex += ROWS_PER_PAGE) {
    const page = await selectTasks(
      executor,
      `SELECT ${TASK_COLUMNS} FROM tasks
       WHERE rowid > coalesce((SELECT rowid FROM tasks WHERE id = ?), 0) ORDER BY rowid LIMIT ?`,
      [tasks.at(-1)?.id ?? null, ROWS_PER_PAGE],
    );
    for (const task of page) tasks.push({ rowIndex: tasks.length, ...task });
    await onProgress(tasks.length / taskCount);
  }
  return tasks;
}
