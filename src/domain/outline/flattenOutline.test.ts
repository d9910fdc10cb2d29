import { buildTestRows } from '../../../tests/helpers/buildTestOutline';
import { collapseRow, type OutlineRow } from './flattenOutline';

const LINES = ['A', '-B', '--C', '-D', 'E', '-F'];

function formatRows(rows: OutlineRow[]) {
  return rows.map(({ task, depth }) => `${'-'.repeat(depth)}${task.id}`);
}

describe('flattenOutline', () => {
  it('lists each task before its descendants, with its depth', () => {
    expect(formatRows(buildTestRows(LINES).rows)).toEqual(LINES);
  });

  it('omits the descendants of a collapsed task', () => {
    expect(formatRows(buildTestRows(LINES, ['A']).rows)).toEqual(['A', 'E', '-F']);
  });

  it('counts the descendants and levels of a collapsed task', () => {
    expect(buildTestRows(LINES, ['A']).getRow('A')).toMatchObject({ descendantCount: 3, levelCount: 3 });
  });
});

describe('collapseRow', () => {
  const { rows } = buildTestRows(LINES);

  it('removes only the descendants of the row', () => {
    expect(formatRows(collapseRow(rows, 1))).toEqual(['A', '-B', '-D', 'E', '-F']);
  });

  it('removes descendants that end the list', () => {
    expect(formatRows(collapseRow(rows, 4))).toEqual(['A', '-B', '--C', '-D', 'E']);
  });

  it('throws for an index outside the rows', () => {
    expect(() => collapseRow(rows, 6)).toThrow('index must be from 0 to 5, received 6');
  });
});
