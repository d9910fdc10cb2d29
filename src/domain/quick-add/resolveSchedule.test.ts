import { setTimeZone } from '../../../tests/helpers/setTimeZone';
import { parseQuickAddText } from './parseQuickAddText';

function parseAt(localTime: string, text: string) {
  return parseQuickAddText(text, { now: new Date(localTime), dayStartHour: 4, areas: [] });
}

it('moves a time that has passed to tomorrow', () => {
  expect(parseAt('2027-05-11T09:00', 'Swim 7am').dueDate).toBe('2027-05-12');
});

it("moves today's weekday to next week when its time has passed", () => {
  expect(parseAt('2027-05-11T09:00', 'Swim Tuesday 7am').dueDate).toBe('2027-05-18');
});

it('stores the next calendar date for a time today before the day start', () => {
  expect(parseAt('2027-05-10T22:00', 'Swim today 1:10am').dueDate).toBe('2027-05-11');
});

it('reads midnight as the end of the typed day', () => {
  expect(parseAt('2027-05-11T09:00', 'Submit Friday at midnight')).toMatchObject({
    dueDate: '2027-05-15',
    dueTime: '00:00',
  });
});

it.each([
  ['every Friday at midnight', '2027-05-15', [6]],
  ['every Tuesday at midnight', '2027-05-12', [3]],
  ['every Saturday night at 1', '2027-05-16', [0]],
  ['every 15th at midnight', '2027-05-16', []],
])('moves "%s" to the calendar date after the typed day', (phrase, dueDate, weekdays) => {
  expect(parseAt('2027-05-11T09:00', `Submit ${phrase}`)).toMatchObject({
    dueDate,
    repeatRule: { weekdays },
  });
});

it('keeps the typed weekday of a repeat in the early morning', () => {
  expect(parseAt('2027-05-11T09:00', 'Bake every Friday 3am').repeatRule?.weekdays).toEqual([5]);
});

it('reads "this weekend" on a Sunday as that Sunday', () => {
  expect(parseAt('2027-05-16T09:00', 'Swim this weekend').dueDate).toBe('2027-05-16');
});

it('skips a month that lacks the typed day', () => {
  expect(parseAt('2027-01-31T09:00', 'Swim on the 30th').dueDate).toBe('2027-03-30');
});

it('moves a delay past midnight to the next date', () => {
  expect(parseAt('2027-05-11T23:00', 'Swim in 2 hours')).toMatchObject({
    dueDate: '2027-05-12',
    dueTime: '01:00',
  });
});

it('counts a delay in elapsed time across a daylight-saving change', () => {
  setTimeZone('America/New_York');

  expect(parseAt('2027-03-14T01:00', 'Swim in 2 hours').dueTime).toBe('04:00');
});

it.each([
  ['today', '2027-05-10'],
  ['tomorrow', '2027-05-11'],
  ['today 1:10am', '2027-05-11'],
  ['tonight at 2', '2027-05-11'],
  ['tomorrow 3pm', '2027-05-11'],
])('reads "%s" at 01:00 on 11 May as %s', (phrase, expected) => {
  expect(parseAt('2027-05-11T01:00', `Swim ${phrase}`).dueDate).toBe(expected);
});
