import type { IsoDate } from './isoDate';

/** The current time, read once so that every rule in one operation sees the same value. */
export interface PlannerTime {
  now: Date;
  /** The planner date at `now`. */
  today: IsoDate;
  dayStartHour: number;
}
