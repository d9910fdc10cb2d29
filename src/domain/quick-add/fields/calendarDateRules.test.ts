import { parseQuickAddText } from '../parseQuickAddText';

const TUESDAY_MORNING = { now: new Date('2027-05-11T09:00'), dayStartHour: 4, areas: [] };

it.each([
  ['on 3rd June', '2027-06-03'],
  ['Thu 3 Jun', '2027-06-03'],
  ['Sept. 3rd, 2028', '2028-09-03'],
  ['by the first of June', '2027-06-01'],
  ['11 May', '2027-05-11'],
  ['10 May', '2028-05-10'],
  ['29 Feb', '2028-02-29'],
  ['on the 5th', '2027-06-05'],
  ['Friday 14th', '2027-05-14'],
  ['2027-08-01', '2027-08-01'],
  ['on 3/6', '2027-06-03'],
  ['due 6/25', '2027-06-25'],
])('reads "%s" as %s', (phrase, dueDate) => {
  expect(parseQuickAddText(`Post parcel ${phrase}`, TUESDAY_MORNING)).toMatchObject({
    title: 'Post parcel',
    dueDate,
  });
});

it.each([
  'Ask April for the keys',
  'Pay March invoice',
  'Buy 2 March tickets',
  'Party on 31 June',
  'File receipt 3 March 2020',
  'Book room on the 3rd floor',
  'Rent Friday the 13th',
  'Holiday June 3 to 10',
  'Holiday 3 - 10 June',
  'Revise unit 1/2',
  'Reduce sugar by 1/3',
])('leaves "%s" unchanged', (text) => {
  expect(parseQuickAddText(text, TUESDAY_MORNING)).toStrictEqual({ title: text, matches: [] });
});
