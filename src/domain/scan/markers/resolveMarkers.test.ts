import { buildPage } from '../../../../tests/helpers/scanText';
import { analyzePage } from '../analyzePage';
import type { MarkKind, RowMark } from '../RowMark';
import { resolveMarkers } from './resolveMarkers';

const BOX_ROWS = ['[J Eggs', 'O Bread'];
const PLAIN_ROWS = ['Eggs', 'Bread'];

const buildMark = (kind: MarkKind, isInsideFrame = true): RowMark => ({
  kind,
  isInsideFrame,
  left: 0,
  textLeft: 1,
});

function resolveFirstRow(rows: string[], mark?: RowMark) {
  return resolveMarkers(analyzePage(buildPage(...rows)).rows, mark ? [mark] : [])[0];
}

describe('from text alone', () => {
  it.each(['O', '0', 'D', 'LJ', 'M', '&'])('takes %s for an open box in a list of boxes', (token) => {
    expect(resolveFirstRow([`${token} Milk`, ...BOX_ROWS])).toMatchObject({ title: 'Milk', isDone: false });
  });

  it.each(['X', 'x', 'V'])('takes %s for a tick in a list of boxes', (token) => {
    expect(resolveFirstRow([`${token} Milk`, ...BOX_ROWS])).toMatchObject({ title: 'Milk', isDone: true });
  });

  it.each(['D batteries', 'X ray', '3-day pass'])('keeps %s in a plain list', (title) => {
    expect(resolveFirstRow([title, ...PLAIN_ROWS])).toMatchObject({ title, isDone: false });
  });

  it.each(['V belt', 'M & S voucher', '3-day pass'])(
    'keeps %s in a marked list of capitalised titles',
    (title) => {
      expect(resolveFirstRow([title, ...BOX_ROWS])).toMatchObject({ title, isDone: false });
    },
  );

  it('keeps a first letter in a list of two such titles', () => {
    expect(resolveFirstRow(['O rings', 'B vitamins'])?.title).toBe('O rings');
  });

  it.each([
    ['misread boxes', ['D eggs', 'O bread']],
    ['box glyphs', ['☐ eggs', '☐ bread']],
  ])('takes a letter for a marker in a lower-case list with %s', (_, rows) => {
    expect(resolveFirstRow(['D milk', ...rows])?.title).toBe('milk');
  });

  it.each([
    ['a. Sand', 'b. Paint'],
    ['1: Sand', '2: Paint'],
    ['1, Sand', '2. Paint'],
  ])('removes the label of %s above %s', (firstRow, secondRow) => {
    expect(resolveFirstRow([firstRow, secondRow])?.title).toBe('Sand');
  });

  it('takes a letter that was recognized separately for a marker', () => {
    expect(resolveFirstRow(['V  Milk', ...PLAIN_ROWS])).toMatchObject({ title: 'Milk', isDone: true });
  });
});

describe('with pixels', () => {
  it.each(['ticked', 'crossed'] as const)('completes a row whose mark is %s', (kind) => {
    expect(resolveFirstRow(['Milk'], buildMark(kind))?.isDone).toBe(true);
  });

  it('leaves an empty box open although it was read as X', () => {
    expect(resolveFirstRow(['X Milk', ...BOX_ROWS], buildMark('empty'))?.isDone).toBe(false);
  });

  it('keeps a first letter when the mark is outside the frame', () => {
    expect(resolveFirstRow(['D batteries', ...BOX_ROWS], buildMark('empty', false))?.title).toBe(
      'D batteries',
    );
  });

  it.each(['wl Milk', '1 Milk', 'DMilk'])('removes the misread box from %s', (text) => {
    expect(resolveFirstRow([text, ...BOX_ROWS], buildMark('ticked'))?.title).toBe('Milk');
  });

  it.each(['3 eggs', 'Go shopping', 'DVD player'])('keeps %s when its box was dropped', (title) => {
    expect(resolveFirstRow([title, ...BOX_ROWS], buildMark('empty'))?.title).toBe(title);
  });

  it('keeps a short first word when the recognizer drops every box', () => {
    expect(resolveFirstRow(['TV licence', ...PLAIN_ROWS], buildMark('empty'))?.title).toBe('TV licence');
  });

  it('removes a cross that was read as part of the first word', () => {
    expect(resolveFirstRow(['xmilk'], buildMark('crossed'))?.title).toBe('milk');
  });

  it.each(['X-ray results', 'Xmas cards'])('does not take the X of %s for a cross', (title) => {
    expect(resolveFirstRow([title], buildMark('crossed'))).toMatchObject({ title, isDone: false });
  });
});
