import type { IsoDate } from '../../domain/dates/isoDate';
import { calculateMomentum, type MomentumDay } from '../../domain/momentum/momentum';
import { getMomentumDay } from '../../services/momentum/getMomentumDay';
import { useServiceQuery } from '../session';

/** Returns zero points until the score of `date` has loaded. */
export function useMomentumDay(date: IsoDate): MomentumDay {
  const query = useServiceQuery(['momentumDay', date], (context) => getMomentumDay(context, date));
  return query.data ?? calculateMomentum(date, []);
}
