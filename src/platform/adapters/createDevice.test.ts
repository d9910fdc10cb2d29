import { createDevice } from './createDevice';

jest.mock('expo-constants', () => ({ expoConfig: { version: '1.2.3' } }));
jest.mock('expo-linking', () => ({ openSettings: jest.fn() }));
jest.mock('expo-localization', () => ({
  ...jest.requireActual('expo-localization'),
  getCalendars: jest.fn(),
}));

const { openSettings } = jest.requireMock('expo-linking');
const { getCalendars, Weekday } = jest.requireMock('expo-localization');
const device = createDevice();

it('reports the version from the app config', () => {
  expect(device.getAppVersion()).toBe('1.2.3');
});

it('reports the system calendar with Sunday as weekday 0', () => {
  getCalendars.mockReturnValue([
    { uses24hourClock: false, firstWeekday: Weekday.SUNDAY, timeZone: 'America/New_York' },
  ]);

  expect(device.getCalendarPreferences()).toEqual({
    uses24HourClock: false,
    firstWeekday: 0,
    timeZone: 'America/New_York',
  });
});

it('uses a 24-hour clock and Monday when the system reports no preference', () => {
  getCalendars.mockReturnValue([{ uses24hourClock: null, firstWeekday: null, timeZone: null }]);

  expect(device.getCalendarPreferences()).toEqual({ uses24HourClock: true, firstWeekday: 1, timeZone: null });
});

it('opens the system settings', async () => {
  await device.openSystemSettings();

  expect(openSettings).toHaveBeenCalledTimes(1);
});
