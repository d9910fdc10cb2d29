import type { RepeatRule } from '../recurrence/RepeatRule';
import { formatReminderOffset, formatRepeatRule } from './taskLabels';

it.each([
  [0, 'On time'],
  [90, '90 min before'],
  [120, '2 hours before'],
  [1440, '1 day before'],
])('labels a reminder offset of %i minutes as %s', (offsetMin, expectedLabel) => {
  expect(formatReminderOffset(offsetMin)).toBe(expectedLabel);
});

it.each<[string, RepeatRule]>([
  ['Daily', { unit: 'day', interval: 1, weekdays: [] }],
  ['Every 3 days', { unit: 'day', interval: 3, weekdays: [] }],
  ['Weekdays', { unit: 'week', interval: 1, weekdays: [5, 4, 3, 2, 1] }],
  ['Sat, Sun', { unit: 'week', interval: 1, weekdays: [0, 6] }],
  ['Every 2 weeks on Mon', { unit: 'week', interval: 2, weekdays: [1] }],
])('labels a repeat rule as %s', (expectedLabel, rule) => {
  expect(formatRepeatRule(rule)).toBe(expectedLabel);
});
