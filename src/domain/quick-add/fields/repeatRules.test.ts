import { parseQuickAddText } from '../parseQuickAddText';

const TUESDAY_MORNING = { now: new Date('2027-05-11T09:00'), dayStartHour: 4, areas: [] };

it.each([
  ['daily', 'day', 1, []],
  ['every 3 days', 'day', 3, []],
  ['every other week', 'week', 2, []],
  ['fortnightly', 'week', 2, []],
  ['every tue and thu', 'week', 1, [2, 4]],
  ['every weekday', 'week', 1, [1, 2, 3, 4, 5]],
  ['on Mondays and Fridays', 'week', 1, [1, 5]],
  ['every 2 weeks on Sunday', 'week', 2, [0]],
  ['once a month', 'month', 1, []],
  ['annually', 'year', 1, []],
])('reads the rule in "%s"', (phrase, unit, interval, weekdays) => {
  expect(parseQuickAddText(`Water ferns ${phrase}`, TUESDAY_MORNING)).toMatchObject({
    title: 'Water ferns',
    repeatRule: { unit, interval, weekdays },
  });
});

it.each([
  ['every week', '2027-05-11'],
  ['every Thursday', '2027-05-13'],
  ['every other Monday', '2027-05-17'],
  ['every 15th', '2027-05-15'],
  ['on the 1st of every month', '2027-06-01'],
  ['every Friday starting 1 June', '2027-06-04'],
])('starts "%s" on %s', (phrase, dueDate) => {
  expect(parseQuickAddText(`Water ferns ${phrase}`, TUESDAY_MORNING)).toMatchObject({
    title: 'Water ferns',
    dueDate,
  });
});

it.each([
  'Daily standup notes',
  'Buy Guardian Weekly',
  'Clean every window',
  'Take tablets twice daily',
  'Book TGI Fridays',
  'Water ferns every 0 days',
  'Water ferns every 366 days',
  'Book club first Monday of every month',
])('leaves "%s" unchanged', (text) => {
  expect(parseQuickAddText(text, TUESDAY_MORNING)).toStrictEqual({ title: text, matches: [] });
});
