import { buildPage, parseTitles } from '../../../../tests/helpers/scanText';
import type { RowMark } from '../RowMark';

const buildAbsentMarks = (blankMarginWidth: number): RowMark[] =>
  Array(2).fill({ kind: 'absent', blankMarginWidth, isUnderlined: false });

it('joins an unmarked lower-case row to the full row above it', () => {
  const page = buildPage('- Renew the car insurance', '  before it expires', '- Pay rent');

  expect(parseTitles(page)).toEqual(['Renew the car insurance before it expires', 'Pay rent']);
});

it('joins the rest of an unfinished phrase in a plain list', () => {
  expect(parseTitles(buildPage('Ask the plumber about', 'the sink'))).toEqual([
    'Ask the plumber about the sink',
  ]);
});

it('joins a lower-case row to a long sentence in a plain list', () => {
  expect(parseTitles(buildPage('Take the old paint tins down', 'to the tip'))).toEqual([
    'Take the old paint tins down to the tip',
  ]);
});

it('joins a capitalised row to an unfinished phrase in a marked list', () => {
  expect(parseTitles(buildPage('- Email the school and', '  Mrs Jones'))).toEqual([
    'Email the school and Mrs Jones',
  ]);
});

it('joins a capitalised row when the pixels show no marker in front of it', () => {
  const page = buildPage('[ ] Book the night train', '    Paris to Vienna');

  expect(parseTitles(page, buildAbsentMarks(4))).toEqual(['Book the night train Paris to Vienna']);
});

it('does not join a row with ink at the position of its marker', () => {
  const page = buildPage('[ ] Book the night train', '    pay rent');

  expect(parseTitles(page, buildAbsentMarks(0.5))).toHaveLength(2);
});

it.each([
  ['a capitalised row whose marker may have been dropped', ['- Renew the car insurance', '  Pay rent']],
  ['a row that had room on the row above', ['- Milk', '  eggs', '- Renew the car insurance']],
  ['the rows of a plain lower-case list', ['renew the car insurance', 'pay rent']],
  ['an open item to a ticked one in a plain list', ['✓ Renew the car insurance', '  pay rent']],
  ['rows that together exceed the title limit', [`- Buy${' milk'.repeat(39)}`, '  today or later']],
])('does not join %s', (_, rows) => {
  expect(parseTitles(buildPage(...rows))).toHaveLength(rows.length);
});

it('does not join rows across a blank row', () => {
  expect(parseTitles(buildPage('- Renew the car insurance', '', '  pay rent'))).toHaveLength(2);
});
