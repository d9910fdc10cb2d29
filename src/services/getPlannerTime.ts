import { getPlannerDate } from '../domain/dates/plannerDate';
import type { PlannerTime } from '../domain/dates/PlannerTime';
import type { ServiceContext } from './ServiceContext';

export function getPlannerTime({ clock, session }: ServiceContext): PlannerTime {
  const now = clock.getNow();
  const { settings } = session.getState();
  const { dayStartHour, dayStartChangeDate } = settings;
  return { now, today: getPlannerDate(now, settings), dayStartHour, dayStartChangeDate };
}
