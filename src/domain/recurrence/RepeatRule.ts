export const REPEAT_UNITS = ['day', 'week', 'month', 'year'] as const;
export type RepeatUnit = (typeof REPEAT_UNITS)[number];

export const MAX_REPEAT_INTERVAL = 365;

/** Numbered as `Date.prototype.getDay` does: 0 is Sunday. */
export const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6] as const;
export type Weekday = (typeof WEEKDAYS)[number];

/** A schedule of every `interval` `unit`s, counted from the task's `repeatAnchorDate`. */
export interface RepeatRule {
  unit: RepeatUnit;
  interval: number;
  /** For the `week` unit only. Empty means the weekday of the anchor date. */
  weekdays: Weekday[];
}
