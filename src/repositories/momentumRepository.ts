import type { DateRange, IsoDate } from '../domain/dates/isoDate';
import type { MomentumDay, MomentumFields } from '../domain/momentum/momentum';
import type { SqlExecutor } from '../platform/Database';
import { type Table, upsertRows } from './sql';
import { IS_IN_ACTIVE_AREA } from './tasks/taskTable';

const MOMENTUM_COLUMNS = 'dueDate, plannedAt, priority, status, weight';

const MOMENTUM_DAY_TABLE: Table<MomentumDay> = {
  name: 'momentumDays',
  keyColumn: 'date',
  toColumns: ({ date, planningPts, priorityPts, completionPts, total }) => ({
    date,
    planningPts,
    priorityPts,
    completionPts,
    total,
  }),
};

export function saveMomentumDays(executor: SqlExecutor, days: readonly MomentumDay[]): Promise<void> {
  return upsertRows(executor, MOMENTUM_DAY_TABLE, days);
}

export function selectMomentumDays(executor: SqlExecutor, range: DateRange): Promise<MomentumDay[]> {
  const sql = 'SELECT * FROM momentumDays WHERE date BETWEEN ? AND ? ORDER BY date';
  return executor.selectRows<MomentumDay>(sql, [range.startDate, range.endDate]);
}

/** Returns the earliest scored date up to and including `maxDate`. */
export async function selectFirstMomentumDate(
  executor: SqlExecutor,
  maxDate: IsoDate,
): Promise<IsoDate | null> {
  const sql = 'SELECT date FROM momentumDays WHERE date <= ? ORDER BY date LIMIT 1';
  const [row] = await executor.selectRows<{ date: IsoDate }>(sql, [maxDate]);
  return row?.date ?? null;
}

export async function selectPreviousMomentumDate(
  executor: SqlExecutor,
  date: IsoDate,
): Promise<IsoDate | null> {
  const sql = 'SELECT date FROM momentumDays WHERE date < ? ORDER BY date DESC LIMIT 1';
  const [row] = await executor.selectRows<{ date: IsoDate }>(sql, [date]);
  return row?.date ?? null;
}

/** Returns each task that scores on a date of `range`, with that date as `scoreDate`. */
export function selectScoredTasks(
  executor: SqlExecutor,
  { startDate, endDate }: DateRange,
): Promise<(MomentumFields & { scoreDate: IsoDate })[]> {
  return executor.selectRows(
    `SELECT dueDate AS scoreDate, ${MOMENTUM_COLUMNS} FROM tasks INDEXED BY tasksByDueDate
     WHERE dueDate BETWEEN ? AND ? AND status <> 'cancelled' AND ${IS_IN_ACTIVE_AREA}
     UNION ALL
     SELECT completedDate, ${MOMENTUM_COLUMNS} FROM tasks INDEXED BY tasksByCompletedDate
     WHERE completedDate BETWEEN ? AND ? AND dueDate < completedDate AND ${IS_IN_ACTIVE_AREA}`,
    [startDate, endDate, startDate, endDate],
  );
}
