import { getDateShortcuts } from './getDateShortcuts';

function getDatesByLabel(today: string) {
  return Object.fromEntries(getDateShortcuts(today).map(({ label, date }) => [label, date]));
}

it('offers the coming Saturday and Monday on a Tuesday', () => {
  expect(getDatesByLabel('2027-05-11')).toEqual({
    Today: '2027-05-11',
    Tomorrow: '2027-05-12',
    'This weekend': '2027-05-15',
    'Next week': '2027-05-17',
  });
});

it.each(['2027-05-15', '2027-05-16'])('offers the following weekend on the weekend day %s', (today) => {
  expect(getDatesByLabel(today)).toMatchObject({ 'Next weekend': '2027-05-22' });
});

it('offers the following Monday on a Monday', () => {
  expect(getDatesByLabel('2027-05-17')).toMatchObject({ 'Next week': '2027-05-24' });
});
