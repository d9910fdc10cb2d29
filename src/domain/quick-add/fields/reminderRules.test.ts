import { parseQuickAddText } from '../parseQuickAddText';

const TUESDAY_MORNING = { now: new Date('2027-05-11T09:00'), dayStartHour: 4, areas: [] };

it.each([
  ['remind me 1 hour before', 60],
  ['and remind me half an hour early', 30],
  ['reminder 10m', 10],
  ['with a 20 min reminder', 20],
  ['remind me the day before', 1440],
  ['remind me', 0],
])('reads "%s" as %i minutes', (phrase, reminderOffsetMin) => {
  expect(parseQuickAddText(`Vet Friday 4pm ${phrase}`, TUESDAY_MORNING)).toMatchObject({
    title: 'Vet',
    dueTime: '16:00',
    reminderOffsetMin,
  });
});

it.each(['Remind Sam about the keys', 'Send payment reminder', 'Vet, remind me 31 days before'])(
  'leaves "%s" unchanged',
  (text) => {
    expect(parseQuickAddText(text, TUESDAY_MORNING)).toStrictEqual({ title: text, matches: [] });
  },
);
