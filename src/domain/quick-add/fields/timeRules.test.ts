import { parseQuickAddText } from '../parseQuickAddText';

const TUESDAY_MORNING = { now: new Date('2027-05-11T09:00'), dayStartHour: 4, areas: [] };

it.each([
  ['at noon', '12:00'],
  ['7.30pm', '19:30'],
  ['at 3 p.m.', '15:00'],
  ['17:00', '17:00'],
  ['@4pm', '16:00'],
  ['today 6p', '18:00'],
  ['3-4pm', '15:00'],
  ['11-1pm', '11:00'],
  ['between 2 and 4pm', '14:00'],
  ['at 4', '16:00'],
  ['at 10', '10:00'],
  ['at 8', '20:00'],
  ['at half past six', '18:30'],
  ['in half an hour', '09:30'],
])('reads "%s" as %s today', (phrase, dueTime) => {
  expect(parseQuickAddText(`Post parcel ${phrase}`, TUESDAY_MORNING)).toMatchObject({
    title: 'Post parcel',
    dueDate: '2027-05-11',
    dueTime,
  });
});

it.each([
  ['Swim tomorrow at 8', '08:00'],
  ['Swim tomorrow evening at 8', '20:00'],
  ['Swim tomorrow morning at 6', '06:00'],
  ['Dinner tomorrow at 8', '20:00'],
])('infers the half of the day in "%s"', (text, dueTime) => {
  expect(parseQuickAddText(text, TUESDAY_MORNING)).toMatchObject({ dueTime });
});

it.each([
  'Leave keys at 10 Mill Lane',
  'Bake at 180',
  'Increase reps by 2',
  'Pay Sam 12.50',
  'Read Luke 12:15',
  'Cancel the 3pm meeting',
  'Print slides before 9am meeting',
  'Rent High Noon',
  'Prepare midnight snack',
  'Stretch 10 min',
  'Run 5k in 30 minutes',
  'Move review to Friday at 3pm',
  'Move review from 2pm to 4pm',
  'Join webinar at 3pm EST',
  'Take tablets 8am, 2pm, 8pm',
])('leaves "%s" unchanged', (text) => {
  expect(parseQuickAddText(text, TUESDAY_MORNING)).toStrictEqual({ title: text, matches: [] });
});
