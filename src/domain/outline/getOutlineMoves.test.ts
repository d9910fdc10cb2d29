import { buildTestRows } from '../../../tests/helpers/buildTestOutline';

const { getRow } = buildTestRows(['A', '-B', '--C', '-D', '-E', 'F']);

it.each([
  ['D', 'up', { parentId: 'A', position: 'first' }],
  ['E', 'up', { parentId: 'A', position: { afterTaskId: 'B' } }],
  ['B', 'down', { parentId: 'A', position: { afterTaskId: 'D' } }],
  ['D', 'indent', { parentId: 'B', position: 'last' }],
  ['C', 'outdent', { parentId: 'A', position: { afterTaskId: 'B' } }],
  ['D', 'outdent', { parentId: null, position: { afterTaskId: 'A' } }],
] as const)('gives task %s the %s destination %j', (taskId, move, expected) => {
  expect(getRow(taskId).moves[move]).toEqual({ areaId: 'work', ...expected });
});

it('does not move a first sibling up or indent it', () => {
  expect(getRow('B').moves).toMatchObject({ up: null, indent: null });
});

it('does not move a last sibling down', () => {
  expect(getRow('E').moves.down).toBeNull();
});

it('does not outdent a root task', () => {
  expect(getRow('F').moves.outdent).toBeNull();
});
