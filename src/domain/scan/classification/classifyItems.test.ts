import { buildLine, buildPage, parseLines } from '../../../../tests/helpers/scanText';
import type { RowMark } from '../RowMark';

const getReasons = (...rows: string[]) => parseLines(buildPage(...rows)).map((line) => line.exclusionReason);

describe('headings', () => {
  it.each([
    'To do',
    'TODO:',
    'Shopping list',
    "Today's tasks",
    "Sam's to do list",
    'Friday 3 May',
    'Monday the 3rd of May',
    '2027-01-09',
    'Errands:',
  ])('include %s above a plain list', (title) => {
    expect(getReasons(title, 'Milk', 'Eggs')).toEqual(['heading', null, null]);
  });

  it('include an unmarked first row above marked rows', () => {
    expect(getReasons('Garden', '☐ Mow', '☐ Weed')).toEqual(['heading', null, null]);
  });

  it('include a centred first row', () => {
    expect(getReasons('     Garden', 'Mow', 'Weed')).toEqual(['heading', null, null]);
  });

  it('include a first row in large letters', () => {
    const lines = [buildLine('Garden', 0, 0, 80), buildLine('Mow', 0, 100), buildLine('Weed', 0, 160)];

    expect(parseLines(lines)[0]?.exclusionReason).toBe('heading');
  });

  it('include an underlined first row', () => {
    const marks: RowMark[] = [{ kind: 'absent', blankMarginWidth: 4, isUnderlined: true }];

    expect(parseLines(buildPage('Garden', 'Mow', 'Weed'), marks)[0]?.exclusionReason).toBe('heading');
  });

  it('include an unmarked row that starts a new section', () => {
    expect(getReasons('☐ Mow', '☐ Weed', '', 'House', '☐ Dust')).toEqual([null, null, 'heading', null]);
  });

  it('exclude a first row whose marker was dropped', () => {
    expect(getReasons('  Dig', '☐ Mow', '☐ Weed')).toEqual([null, null, null]);
  });

  it('exclude labels that are the parents of an outline', () => {
    expect(getReasons('Garden:', '  - Mow', 'House:', '  - Dust')).toEqual([null, null, null, null]);
  });

  it('exclude a task that mentions a day', () => {
    expect(getReasons('Friday gym', 'Milk')).toEqual([null, null]);
  });

  it("exclude someone's list below the first row", () => {
    expect(getReasons('Milk', "Dad's shopping list")).toEqual([null, null]);
  });

  it('exclude the only row of a page', () => {
    expect(getReasons('Shopping list')).toEqual([null]);
  });
});

describe('noise', () => {
  it.each(['7', 'k', '%%', '(see overleaf)'])('includes %s', (text) => {
    expect(getReasons('Milk', 'Eggs', text)).toEqual([null, null, 'noise']);
  });

  it('includes a note far to the right of the list', () => {
    expect(getReasons('Milk', 'Side note'.padStart(30), 'Eggs')).toEqual([null, 'noise', null]);
  });

  it.each(['TV', 'B12', '牛奶', '- 米'])('excludes the short item %s', (text) => {
    expect(getReasons('Milk', 'Eggs', text)).toEqual([null, null, null]);
  });
});
