import { getDeletedIds, getSavedRows, type RowChange } from '../domain/RowChange';
import type { SqlExecutor, SqlValue } from '../platform/Database';

/** Keeps the widest table far below SQLite's limit of 32,766 parameters a statement. */
const ROWS_PER_STATEMENT = 200;

/** Matches the items of one parameter that holds a JSON array: `id IN ${JSON_LIST}`. */
export const JSON_LIST = '(SELECT value FROM json_each(?))';

/** The mapping from an entity to the columns of its table. */
export interface Table<Entity> {
  name: string;
  keyColumn: string;
  toColumns: (entity: Entity) => Record<string, SqlValue>;
}

/** Returns the first column of the first row, or 0 when it is null or there is no row. */
export async function selectNumber(
  executor: SqlExecutor,
  sql: string,
  parameters: readonly SqlValue[] = [],
): Promise<number> {
  const [row = {}] = await executor.selectRows<Record<string, number | null>>(sql, parameters);
  return Object.values(row)[0] ?? 0;
}

/** Inserts each of `entities`, or updates the row that has its key. */
export async function upsertRows<Entity>(
  executor: SqlExecutor,
  table: Table<Entity>,
  entities: readonly Entity[],
): Promise<void> {
  for (let startIndex = 0; startIndex < entities.length; startIndex += ROWS_PER_STATEMENT) {
    const rows = entities.slice(startIndex, startIndex + ROWS_PER_STATEMENT).map(table.toColumns);
    const columns = Object.keys(rows[0] ?? {});
    const placeholders = `(${columns.map(() => '?').join()})`;
    const assignments = columns
      .filter((column) => column !== table.keyColumn)
      .map((column) => `${column} = excluded.${column}`);
    await executor.runStatement(
      `INSERT INTO ${table.name} (${columns.join()}) VALUES ${rows.map(() => placeholders).join()}
       ON CONFLICT (${table.keyColumn}) DO UPDATE SET ${assignments.join()}`,
      rows.flatMap((row) => Object.values(row)),
    );
  }
}

export async function deleteRows<Entity>(
  executor: SqlExecutor,
  table: Table<Entity>,
  keys: readonly string[],
): Promise<void> {
  if (keys.length === 0) return;
  const sql = `DELETE FROM ${table.name} WHERE ${table.keyColumn} IN ${JSON_LIST}`;
  await executor.runStatement(sql, [JSON.stringify(keys)]);
}

export async function saveChanges<Entity extends { id: string }>(
  executor: SqlExecutor,
  table: Table<Entity>,
  changes: readonly RowChange<Entity>[],
): Promise<void> {
  await upsertRows(executor, table, getSavedRows(changes));
  await deleteRows(executor, table, getDeletedIds(changes));
}
