import type { MonthKey } from '../domain/dates/isoDate';
import type { ImportRecord } from '../domain/quota/ImportRecord';
import type { SqlExecutor } from '../platform/Database';
import { selectNumber, type Table, upsertRows } from './sql';

const IMPORT_RECORD_TABLE: Table<ImportRecord> = {
  name: 'importRecords',
  keyColumn: 'id',
  toColumns: ({ id, monthKey, createdAt, lineCount }) => ({ id, monthKey, createdAt, lineCount }),
};

/** Returns every record, oldest first. */
export function selectImportRecords(executor: SqlExecutor): Promise<ImportRecord[]> {
  return executor.selectRows<ImportRecord>('SELECT * FROM importRecords ORDER BY createdAt, id');
}

/** Inserts each of `records`, or replaces the stored record that has its `id`. */
export function saveImportRecords(executor: SqlExecutor, records: readonly ImportRecord[]): Promise<void> {
  return upsertRows(executor, IMPORT_RECORD_TABLE, records);
}

export function countImportRecords(executor: SqlExecutor, monthKey: MonthKey): Promise<number> {
  const sql = 'SELECT count(*) FROM importRecords INDEXED BY importRecordsByMonth WHERE monthKey = ?';
  return selectNumber(executor, sql, [monthKey]);
}

export async function hasImportRecord(executor: SqlExecutor, id: string): Promise<boolean> {
  return (await selectNumber(executor, 'SELECT count(*) FROM importRecords WHERE id = ?', [id])) > 0;
}
