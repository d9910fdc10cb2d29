import { formatClockTime, formatRelativeDate } from './dateLabels';

it.each([
  ['2027-05-10', 'Yesterday'],
  ['2027-05-11', 'Today'],
  ['2027-05-12', 'Tomorrow'],
  ['2027-05-21', 'Fri 21 May'],
  ['2028-05-21', '21 May 2028'],
])('labels the date %s as %s', (date, expectedLabel) => {
  expect(formatRelativeDate(date, '2027-05-11')).toBe(expectedLabel);
});

it.each([
  ['00:05', '12:05 AM'],
  ['12:00', '12:00 PM'],
  ['15:30', '3:30 PM'],
])('labels the time %s as %s on a 12-hour clock', (time, expectedLabel) => {
  expect(formatClockTime(time, false)).toBe(expectedLabel);
});
