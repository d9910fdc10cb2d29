import type { IsoDate, MonthKey } from '../../domain/dates/isoDate';
import {
  calculateWeeklyAverages,
  getHistoryRange,
  type MonthSummary,
  summarizeMonth,
  type WeeklyAverage,
} from '../../domain/momentum/momentumHistory';
import { selectFirstMomentumDate, selectMomentumDays } from '../../repositories/momentumRepository';
import type { ServiceContext } from '../ServiceContext';

interface MomentumHistory {
  /** The earliest scored date of any month. */
  firstDate: IsoDate;
  month: MonthSummary;
  weeks: WeeklyAverage[];
}

/** Omits rows dated after today, which exist when the clock was once set ahead. */
export function getMomentumHistory(
  { database, session }: ServiceContext,
  monthKey: MonthKey,
): Promise<MomentumHistory> {
  const { today, calendarPreferences } = session.getState();
  const range = getHistoryRange(monthKey, today, calendarPreferences.firstWeekday);
  return database.runQuery(async (executor) => {
    const days = await selectMomentumDays(executor, range);
    return {
      firstDate: (await selectFirstMomentumDate(executor, today)) ?? today,
      month: summarizeMonth(days, monthKey),
      weeks: calculateWeeklyAverages(days, range.startDate),
    };
  });
}
