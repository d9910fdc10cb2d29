import { addDaysToIsoDate, type IsoDate, listDates } from '../../domain/dates/isoDate';
import { calculateMomentum, type MomentumDay, type MomentumFields } from '../../domain/momentum/momentum';
import {
  saveMomentumDays,
  selectPreviousMomentumDate,
  selectScoredTasks,
} from '../../repositories/momentumRepository';
import type { WriteScope } from '../write/WriteScope';

/** Stores the days without a write since the last stored day, whose own row is already final. */
export async function freezeEndedDays({ executor, today }: WriteScope): Promise<void> {
  const lastDate = await selectPreviousMomentumDate(executor, today);
  const yesterday = addDaysToIsoDate(today, -1);
  if (lastDate === null || lastDate === yesterday) return;

  const range = { startDate: addDaysToIsoDate(lastDate, 1), endDate: yesterday };
  const tasksByDate = new Map<IsoDate, MomentumFields[]>(listDates(range).map((date) => [date, []]));
  for (const task of await selectScoredTasks(executor, range)) tasksByDate.get(task.scoreDate)?.push(task);
  const days = Array.from(tasksByDate, ([date, tasks]) => calculateMomentum(date, tasks));
  await saveMomentumDays(executor, days);
}

export async function updateTodayMomentum({ executor, today }: WriteScope): Promise<MomentumDay> {
  const day = calculateMomentum(
    today,
    await selectScoredTasks(executor, { startDate: today, endDate: today }),
  );
  await saveMomentumDays(executor, [day]);
  return day;
}
