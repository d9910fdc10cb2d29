import { buildLine, buildPage } from '../../../tests/helpers/scanText';
import { analyzePage } from './analyzePage';
import type { RecognizedLine } from './RecognizedLine';

const getRowTexts = (lines: RecognizedLine[]) => analyzePage(lines).rows.map((row) => row.text);

it('orders rows from top to bottom', () => {
  const lines = [buildLine('Eggs', 0, 300), buildLine('Milk', 0, 100), buildLine('Bread', 0, 200)];

  expect(getRowTexts(lines)).toEqual(['Milk', 'Bread', 'Eggs']);
});

it('keeps the order of the recognizer when no line has geometry', () => {
  expect(getRowTexts([{ text: 'Eggs' }, { text: 'Milk' }])).toEqual(['Eggs', 'Milk']);
});

it('puts a line without geometry after its predecessor', () => {
  const lines = [buildLine('Eggs', 0, 300), buildLine('Milk', 0, 100), { text: 'Butter' }];

  expect(getRowTexts(lines)).toEqual(['Milk', 'Butter', 'Eggs']);
});

it('keeps a line whose frame has no height', () => {
  expect(getRowTexts([buildLine('Milk', 0, 0, 0)])).toEqual(['Milk']);
});

it('normalizes white space', () => {
  expect(getRowTexts([{ text: '  Pay \t rent ' }])).toEqual(['Pay rent']);
});

it('drops blank lines', () => {
  expect(getRowTexts([{ text: ' ' }])).toEqual([]);
});

it('drops a box with no text beside it', () => {
  expect(getRowTexts(buildPage('☐ Milk', '☐'))).toEqual(['Milk']);
});
