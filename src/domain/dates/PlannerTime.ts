import type { IsoDate } from './isoDate';
import type { DayStart } from './plannerDate';

/** The current time, read once so that every rule in one operation sees the same value. */
export interface PlannerTime extends DayStart {
  now: Date;
  /** The planner date at `now`. */
  today: IsoDate;
}
