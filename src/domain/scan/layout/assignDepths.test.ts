import { buildPage, parseLines } from '../../../../tests/helpers/scanText';

const getDepths = (...rows: string[]) => parseLines(buildPage(...rows)).map((line) => line.depth);

it('converts indentation to depth', () => {
  expect(getDepths('Trip', '   Pack', '      Boots', '   Book', 'Rent')).toEqual([0, 1, 2, 1, 0]);
});

it('limits the outline to four levels', () => {
  expect(getDepths('One', '  Two', '    Three', '      Four', '        Five')).toEqual([0, 1, 2, 3, 3]);
});

it('ignores a margin that drifts', () => {
  expect(getDepths('Milk', ' Eggs', '  Bread', '   Rice')).toEqual([0, 0, 0, 0]);
});

it('ignores a ragged margin', () => {
  expect(getDepths('Milk', '  Eggs', ' Bread', 'Rice')).toEqual([0, 0, 0, 0]);
});

it('nests an unnumbered item between consecutive numbers', () => {
  expect(getDepths('1. Pack', '   Boots', '2. Book')).toEqual([0, 1, 0]);
});

it('does not indent an item whose number was dropped', () => {
  expect(getDepths('1. Pack', '   Shop', '3. Book')).toEqual([0, 0, 0]);
});

it('does not indent an item whose marker was dropped', () => {
  expect(getDepths('[ ] Milk', '    Eggs', '[ ] Bread')).toEqual([0, 0, 0]);
});

it('does not indent an item whose time was dropped', () => {
  expect(getDepths('9:00   Gym', '       Lunch')).toEqual([0, 0]);
});

it('does not make one misaligned item a parent', () => {
  expect(getDepths('  - Milk', '- Eggs', '  - Bread')).toEqual([0, 0, 0]);
});

it('does not nest items under a heading', () => {
  expect(getDepths('To do', '   Milk', '   Eggs')).toEqual([0, 0, 0]);
});

it('continues an outline across noise', () => {
  expect(getDepths('Trip', '   Pack', '7', '      Boots')).toEqual([0, 1, 2, 2]);
});

it('starts each column at the top level', () => {
  expect(getDepths('- Milk     - Soap', '- Eggs     - Foil')).toEqual([0, 0, 0, 0]);
});
