import { COMPLETION_POINTS, PLANNING_POINTS } from '../../src/domain/momentum/momentum';
import { saveMomentumDays } from '../../src/repositories/momentumRepository';
import type { ServiceContext } from '../../src/services/ServiceContext';

/** Stores one Momentum row a date, assigning its total to completion, then planning, then priority. */
export function saveMomentumTotals({ database }: ServiceContext, totalsByDate: Record<string, number>) {
  const days = Object.entries(totalsByDate).map(([date, total]) => {
    const completionPts = Math.min(total, COMPLETION_POINTS);
    const planningPts = Math.min(total - completionPts, PLANNING_POINTS);
    return { date, total, completionPts, planningPts, priorityPts: total - completionPts - planningPts };
  });
  return database.runTransaction((executor) => saveMomentumDays(executor, days));
}
