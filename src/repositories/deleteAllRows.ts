import type { SqlExecutor } from '../platform/Database';

/** Tasks come before areas, so deleting an area has no task to look for. */
const TABLE_NAMES = [
  'tasks',
  'areas',
  'importRecords',
  'momentumDays',
  'awards',
  'progress',
  'boardPositions',
  'ownedCosmetics',
];

export async function deleteAllRows(executor: SqlExecutor): Promise<void> {
  for (const tableName of TABLE_NAMES) await executor.runStatement(`DELETE FROM ${tableName}`);
}
