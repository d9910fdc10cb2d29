import { parseQuickAddText } from '../parseQuickAddText';

const TUESDAY_MORNING = { now: new Date('2027-05-11T09:00'), dayStartHour: 4, areas: [] };

it.each([
  ['tonight', '2027-05-11'],
  ['by EOD', '2027-05-11'],
  ['tmrw', '2027-05-12'],
  ['tomorrow morning', '2027-05-12'],
  ['the day after tomorrow', '2027-05-13'],
  ['in 3 days', '2027-05-14'],
  ['in a fortnight', '2027-05-25'],
  ['this weekend', '2027-05-15'],
  ['next weekend', '2027-05-22'],
  ['sometime next week', '2027-05-18'],
  ['a week on Friday', '2027-05-21'],
  ['by the end of the week', '2027-05-14'],
  ['end of month', '2027-05-31'],
  ['end of next month', '2027-06-30'],
])('reads "%s" as %s', (phrase, dueDate) => {
  expect(parseQuickAddText(`Post parcel ${phrase}`, TUESDAY_MORNING)).toMatchObject({
    title: 'Post parcel',
    dueDate,
  });
});

it.each([
  "Print today's agenda",
  'Pack lunch for tomorrow',
  'Tomorrow Never Dies poster',
  'Renew Psychology Today',
  'Plan next week',
  'Check end of year accounts',
  'Buy Around the World in 80 Days',
  'Ring Al today or tomorrow',
])('leaves "%s" unchanged', (text) => {
  expect(parseQuickAddText(text, TUESDAY_MORNING)).toStrictEqual({ title: text, matches: [] });
});
