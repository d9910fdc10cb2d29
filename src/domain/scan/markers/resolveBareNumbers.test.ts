import { buildPage, parseTitles } from '../../../../tests/helpers/scanText';

it('removes a number without a dot that continues the numbering', () => {
  expect(parseTitles(buildPage('1. Pack', '2 Lock the shed'))).toEqual(['Pack', 'Lock the shed']);
});

it('removes a number without a dot that starts the numbering', () => {
  expect(parseTitles(buildPage('1 Pack', '2. Lock the shed'))).toEqual(['Pack', 'Lock the shed']);
});

it.each([
  ['in a list without numbering', ['1 lemon', '2 onions', '3 carrots']],
  ['that is out of sequence', ['5. Milk', '2 onions', '7. Bread']],
  ['that another row has as its number', ['1. Shop', '2 onions', '2. Cook']],
  ['that is indented', ['1. Shop', '     2 onions']],
])('keeps a quantity %s', (_, rows) => {
  expect(parseTitles(buildPage(...rows))).toContain('2 onions');
});
