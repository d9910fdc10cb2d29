import { setTimeZone } from '../../../tests/helpers/setTimeZone';
import { getCalendarDateForToday, getPlannerDate } from './plannerDate';

describe('getPlannerDate', () => {
  it.each([
    ['2027-05-11T03:59', '2027-05-10'],
    ['2027-05-11T04:00', '2027-05-11'],
    ['2027-01-01T00:00', '2026-12-31'],
  ])('maps %s to %s', (now, expectedDate) => {
    expect(getPlannerDate(new Date(now), { dayStartHour: 4 })).toBe(expectedDate);
  });

  it.each([
    ['2027-03-14T04:30', '2027-03-14'],
    ['2027-11-07T03:30', '2027-11-06'],
  ])('follows the wall clock at %s on a daylight-saving day', (now, expectedDate) => {
    setTimeZone('America/New_York');

    expect(getPlannerDate(new Date(now), { dayStartHour: 4 })).toBe(expectedDate);
  });
});

describe('getCalendarDateForToday', () => {
  it.each([
    ['15:00', '2027-05-10T09:00', '2027-05-10'],
    ['01:10', '2027-05-10T22:00', '2027-05-11'],
    ['01:10', '2027-05-11T01:00', '2027-05-11'],
    ['15:00', '2027-05-11T01:00', '2027-05-11'],
  ])('dates %s, chosen at %s, on %s', (time, now, expectedDate) => {
    expect(getCalendarDateForToday(time, new Date(now), 4)).toBe(expectedDate);
  });
});
