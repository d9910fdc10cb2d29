import type { IsoDate } from '../domain/dates/isoDate';
import type { SqlExecutor } from '../platform/Database';

/** Returns the earliest scored date up to and including `maxDate`. */
export async function selectFirstMomentumDate(
  executor: SqlExecutor,
  maxDate: IsoDate,
): Promise<IsoDate | null> {
  const sql = 'SELECT date FROM momentumDays WHERE date <= ? ORDER BY date LIMIT 1';
  const [row] = await executor.selectRows<{ date: IsoDate }>(sql, [maxDate]);
  return row?.date ?? null;
}
