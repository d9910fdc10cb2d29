import type { Weekday } from '../domain/recurrence/RepeatRule';

export interface CalendarPreferences {
  uses24HourClock: boolean;
  firstWeekday: Weekday;
  /** An IANA name, or null when the system does not report one. */
  timeZone: string | null;
}

export interface Device {
  getAppVersion(): string;
  getCalendarPreferences(): CalendarPreferences;
  /** Opens this app's page in the system settings. */
  openSystemSettings(): Promise<void>;
}
