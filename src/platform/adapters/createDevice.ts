import Constants from 'expo-constants';
import { openSettings } from 'expo-linking';
import { getCalendars, Weekday as SystemWeekday } from 'expo-localization';
import type { Weekday } from '../../domain/recurrence/RepeatRule';
import type { CalendarPreferences, Device } from '../Device';

const WEEKDAY_BY_SYSTEM_WEEKDAY: Record<SystemWeekday, Weekday> = {
  [SystemWeekday.SUNDAY]: 0,
  [SystemWeekday.MONDAY]: 1,
  [SystemWeekday.TUESDAY]: 2,
  [SystemWeekday.WEDNESDAY]: 3,
  [SystemWeekday.THURSDAY]: 4,
  [SystemWeekday.FRIDAY]: 5,
  [SystemWeekday.SATURDAY]: 6,
};

export function createDevice(): Device {
  return {
    getAppVersion: () => Constants.expoConfig?.version ?? 'unknown',
    getCalendarPreferences,
    openSystemSettings: () => openSettings(),
  };
}

/** Falls back to ISO 8601 (24-hour clock, Monday first) for a preference that the system omits. */
function getCalendarPreferences(): CalendarPreferences {
  const [calendar] = getCalendars();
  return {
    uses24HourClock: calendar.uses24hourClock ?? true,
    firstWeekday: WEEKDAY_BY_SYSTEM_WEEKDAY[calendar.firstWeekday ?? SystemWeekday.MONDAY],
    timeZone: calendar.timeZone,
  };
}
