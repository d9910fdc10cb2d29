import type { CalendarPreferences, Device } from '../../src/platform/Device';

export class FakeDevice implements Device {
  calendarPreferences: CalendarPreferences = { uses24HourClock: true, firstWeekday: 1, timeZone: 'UTC' };
  systemSettingsOpenCount = 0;

  getAppVersion() {
    return '1.0.0';
  }

  getCalendarPreferences() {
    return { ...this.calendarPreferences };
  }

  async openSystemSettings() {
    this.systemSettingsOpenCount += 1;
  }
}
