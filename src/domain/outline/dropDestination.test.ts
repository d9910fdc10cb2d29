import { buildTestRows } from '../../../tests/helpers/buildTestOutline';
import { getDropDestination, isDropTooDeep } from './dropDestination';

const LINES = ['A', '-B', '--C', 'D', '-E', 'F'];

describe('getDropDestination', () => {
  const { rows, getRow } = buildTestRows(LINES, ['D']);

  it('returns null for the current position', () => {
    expect(getDropDestination(rows, getRow('D'), { index: 3, depth: 0 })).toBeNull();
  });

  it.each([
    [0, 0, { parentId: null, position: 'first' }],
    [1, 1, { parentId: 'A', position: 'first' }],
    [3, 1, { parentId: 'A', position: { afterTaskId: 'B' } }],
    [3, 2, { parentId: 'B', position: { afterTaskId: 'C' } }],
    [4, 0, { parentId: null, position: { afterTaskId: 'F' } }],
    [4, 1, { parentId: 'F', position: 'first' }],
  ])('maps index %d at depth %d to %j', (index, depth, expected) => {
    expect(getDropDestination(rows, getRow('D'), { index, depth })).toEqual({ areaId: 'work', ...expected });
  });

  it('puts a row first in a collapsed parent, where it was dropped', () => {
    const destination = getDropDestination(rows, getRow('F'), { index: 4, depth: 1 });

    expect(destination).toMatchObject({ parentId: 'D', position: 'first' });
  });
});

describe('isDropTooDeep', () => {
  const twoLevelRow = buildTestRows(LINES).getRow('D');

  it('accepts a subtree that ends on the fourth level', () => {
    expect(isDropTooDeep(twoLevelRow, { index: 3, depth: 2 })).toBe(false);
  });

  it('refuses a subtree that would end on a fifth level', () => {
    expect(isDropTooDeep(twoLevelRow, { index: 3, depth: 3 })).toBe(true);
  });
});
