import type { IsoDate } from '../../domain/dates/isoDate';
import { calculateMomentum, type MomentumDay } from '../../domain/momentum/momentum';
import { selectMomentumDays } from '../../repositories/momentumRepository';
import type { ServiceContext } from '../ServiceContext';

/** Returns zero points for a `date` without a stored row. */
export async function getMomentumDay(
  { database }: Pick<ServiceContext, 'database'>,
  date: IsoDate,
): Promise<MomentumDay> {
  const range = { startDate: date, endDate: date };
  const [day] = await database.runQuery((executor) => selectMomentumDays(executor, range));
  return day ?? calculateMomentum(date, []);
}
