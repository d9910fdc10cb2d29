import type { Award } from '../domain/rewards/Progress';
import type { SqlExecutor } from '../platform/Database';
import { deleteRows, JSON_LIST, type Table, upsertRows } from './sql';

type AwardRow = Omit<Award, 'hasStep'> & { hasStep: number };

const AWARD_TABLE: Table<Award> = {
  name: 'awards',
  keyColumn: 'taskId',
  toColumns: ({ taskId, xp, coins, hasStep }) => ({ taskId, xp, coins, hasStep: Number(hasStep) }),
};

function parseAwardRow(row: AwardRow): Award {
  return { ...row, hasStep: row.hasStep === 1 };
}

export async function selectAwards(executor: SqlExecutor, taskIds: readonly string[]): Promise<Award[]> {
  const sql = `SELECT * FROM awards WHERE taskId IN ${JSON_LIST}`;
  const rows = await executor.selectRows<AwardRow>(sql, [JSON.stringify(taskIds)]);
  return rows.map(parseAwardRow);
}

export async function selectAllAwards(executor: SqlExecutor): Promise<Award[]> {
  const rows = await executor.selectRows<AwardRow>('SELECT * FROM awards ORDER BY taskId');
  return rows.map(parseAwardRow);
}

export function saveAwards(executor: SqlExecutor, awards: readonly Award[]): Promise<void> {
  return upsertRows(executor, AWARD_TABLE, awards);
}

export function deleteAwards(executor: SqlExecutor, taskIds: readonly string[]): Promise<void> {
  return deleteRows(executor, AWARD_TABLE, taskIds);
}
