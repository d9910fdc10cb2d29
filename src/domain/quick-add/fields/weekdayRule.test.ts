import { parseQuickAddText } from '../parseQuickAddText';

const TUESDAY_MORNING = { now: new Date('2027-05-11T09:00'), dayStartHour: 4, areas: [] };

it.each([
  ['tuesday', '2027-05-11'],
  ['weds', '2027-05-12'],
  ['due friday', '2027-05-14'],
  ['no later than Friday', '2027-05-14'],
  ['by EOD Thursday', '2027-05-13'],
  ['sat', '2027-05-15'],
  ['on sun', '2027-05-16'],
  ['next mon', '2027-05-17'],
  ['Friday next week', '2027-05-21'],
])('reads "%s" as %s', (phrase, dueDate) => {
  expect(parseQuickAddText(`Post parcel ${phrase}`, TUESDAY_MORNING)).toMatchObject({
    title: 'Post parcel',
    dueDate,
  });
});

it.each([
  'Shop Black Friday',
  'Order Sunday roast',
  'Friday drinks budget',
  'Type up notes from Monday',
  'Update sat nav',
  'Plant basil in full sun',
  'Retake SAT',
  'Ask Sun about parking',
  'Watch Any Given Sunday',
  'Renew monday.com',
  'Move review from Monday to Friday',
  'Pack 2 days before Friday',
  'Swim every day except Sunday',
  'Swim mon, wed and fri',
])('leaves "%s" unchanged', (text) => {
  expect(parseQuickAddText(text, TUESDAY_MORNING)).toStrictEqual({ title: text, matches: [] });
});
