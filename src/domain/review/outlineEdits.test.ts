import * as fc from 'fast-check';
import { buildLineContext, buildLines, formatOutline } from '../../../tests/helpers/reviews';
import {
  indentLine,
  mergeLineUp,
  moveLineDown,
  moveLineUp,
  outdentLine,
  type OutlineEdit,
  selectLine,
  splitLine,
} from './outlineEdits';

const context = buildLineContext();
const mergeLine: OutlineEdit = (selection) => mergeLineUp(selection, context);

function applyEdit(edit: OutlineEdit, texts: string[], index: number) {
  const selection = selectLine(buildLines(texts), index);
  if (selection === null) throw new RangeError(`No line at index ${index}`);
  return formatOutline(edit(selection));
}

it('indents a line with its children', () => {
  expect(applyEdit(indentLine, ['A', 'B', '  C', 'D'], 1)).toEqual(['A', '  B', '    C', 'D']);
});

it('refuses to indent a first child', () => {
  expect(applyEdit(indentLine, ['A', '  B'], 1)).toBeUndefined();
});

it('refuses an indent that puts a descendant on a fifth level', () => {
  expect(applyEdit(indentLine, ['A', 'B', '  C', '    D', '      E'], 1)).toBeUndefined();
});

it('outdents a line with its children', () => {
  expect(applyEdit(outdentLine, ['A', '  B', '    C'], 1)).toEqual(['A', 'B', '  C']);
});

it('moves a line with its children above the previous sibling', () => {
  expect(applyEdit(moveLineUp, ['A', '  B', 'C', '  D'], 2)).toEqual(['C', '  D', 'A', '  B']);
});

it('moves a first child up into the previous parent', () => {
  expect(applyEdit(moveLineUp, ['A', 'B', '  C'], 2)).toEqual(['A', '  C', 'B']);
});

it('moves a line below the children of the next sibling', () => {
  expect(applyEdit(moveLineDown, ['A', 'B', '  C'], 0)).toEqual(['B', '  C', 'A']);
});

it('moves a last child down into the next parent', () => {
  expect(applyEdit(moveLineDown, ['A', '  C', 'B'], 1)).toEqual(['A', 'B', '  C']);
});

it('merges a line into the line above, which adopts its children', () => {
  expect(applyEdit(mergeLine, ['Pack', '  the bag', '    Boots', '    Map'], 1)).toEqual([
    'Pack the bag',
    '  Boots',
    '  Map',
  ]);
});

it('splits a line at the cursor', () => {
  const texts = applyEdit(
    (selection) => splitLine(selection, 'Eggs'.length, context),
    ['Shop', '  Eggs Milk'],
    1,
  );

  expect(texts).toEqual(['Shop', '  Eggs', '  Milk']);
});

it('keeps the children of a split line under its first half', () => {
  const texts = applyEdit(
    (selection) => splitLine(selection, 'Shop'.length, context),
    ['Shop Eggs', '  Milk'],
    0,
  );

  expect(texts).toEqual(['Shop', '  Eggs', '  Milk']);
});

it('keeps the depths valid after any sequence of edits', () => {
  const edits = fc.constantFrom(indentLine, outdentLine, moveLineUp, moveLineDown, mergeLine);
  fc.assert(
    fc.property(fc.array(fc.tuple(edits, fc.nat(6))), (steps) => {
      let lines = [...buildLines(['A', '  B', '    C', '      D', '  E', 'F', '  G'])];
      for (const [edit, index] of steps) {
        const selection = selectLine(lines, index);
        lines = [...((selection && edit(selection)) ?? lines)];
      }

      for (const [index, { depth }] of lines.entries()) {
        expect(depth).toBeGreaterThanOrEqual(0);
        expect(depth).toBeLessThanOrEqual(Math.min(3, (lines[index - 1]?.depth ?? -1) + 1));
      }
    }),
  );
});
