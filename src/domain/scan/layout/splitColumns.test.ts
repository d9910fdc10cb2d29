import { buildPage, parseLines, parseTitles } from '../../../../tests/helpers/scanText';

it('reads lists that stand side by side one after another', () => {
  const page = buildPage('Milk      Soap      Nails', 'Eggs      Foil      Glue', 'Bread     Bleach    Tape');

  expect(parseTitles(page).join()).toBe('Milk,Eggs,Bread,Soap,Foil,Bleach,Nails,Glue,Tape');
});

it('splits two rows when the second column has markers', () => {
  const page = buildPage('- Milk      - Soap', '- Eggs      - Foil');

  expect(parseTitles(page)).toEqual(['Milk', 'Eggs', 'Soap', 'Foil']);
});

it('moves a detached marker with its column', () => {
  const page = buildPage('Milk      ☐  Soap', 'Eggs      ☑  Foil', 'Bread     ☐  Bleach');

  expect(parseLines(page).filter((line) => line.isDone)).toMatchObject([{ title: 'Foil' }]);
});

it('splits columns under a heading that spans both', () => {
  const page = buildPage('Things for the house', 'Milk      Soap', 'Eggs      Foil', 'Bread     Bleach');

  expect(parseTitles(page).join()).toBe('Things for the house,Milk,Eggs,Bread,Soap,Foil,Bleach');
});

it.each([
  ['quantities', ['Potato      1 kg', 'Water       2 bottles', 'Beans       3 tins']],
  ['times', ['9:00      Gym', '10:30     Dentist', '12:00     Lunch']],
  ['weekdays', ['Gym         Monday', 'Dentist     Tuesday', 'Lunch       Friday']],
  ['widely spaced words', ['Buy  milk', 'Pay  rent', 'Fix  bike']],
])('keeps %s in their rows', (_, rows) => {
  expect(parseTitles(buildPage(...rows))).toEqual(rows.map((row) => row.replace(/ +/g, ' ')));
});
