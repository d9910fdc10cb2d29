import { getPlannerDate } from '../domain/dates/plannerDate';
import type { PlannerTime } from '../domain/dates/PlannerTime';
import type { ServiceContext } from './ServiceContext';

export function getPlannerTime({ clock, session }: ServiceContext): PlannerTime {
  const now = clock.getNow();
  const { settings } = session.getState();
  return { now, today: getPlannerDate(now, settings), dayStartHour: settings.dayStartHour };
}
