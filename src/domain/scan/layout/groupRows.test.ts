import { buildLine } from '../../../../tests/helpers/scanText';
import type { RecognizedLine } from '../RecognizedLine';
import { deskewLines } from './deskewLines';
import { groupRows } from './groupRows';

const groupTexts = (...lines: RecognizedLine[]) =>
  groupRows(deskewLines(lines).fragments).map((row) => row.map((fragment) => fragment.text));

it('orders the fragments of a row from left to right', () => {
  expect(groupTexts(buildLine('rent', 100, 0), buildLine('Pay', 0, 5))).toEqual([['Pay', 'rent']]);
});

it('follows a row that descends word by word', () => {
  const lines = [buildLine('Pay', 0, 0), buildLine('the', 80, 18), buildLine('rent', 160, 36)];

  expect(groupTexts(...lines)).toEqual([['Pay', 'the', 'rent']]);
});

it('separates tightly spaced rows whose frames overlap', () => {
  expect(groupTexts(buildLine('Milk', 0, 0), buildLine('Eggs', 0, 22))).toEqual([['Milk'], ['Eggs']]);
});

it('assigns a fragment between two rows to the closer one', () => {
  const lines = [buildLine('Milk', 0, 0), buildLine('Eggs', 0, 20), buildLine('12', 120, 22)];

  expect(groupTexts(...lines)).toEqual([['Milk'], ['Eggs', '12']]);
});
