import { buildTestOutline } from '../../../tests/helpers/buildTestOutline';
import { getNewlyFinishedIds, retainFinishedRoots } from './retainedRoots';

const ROOTS = buildTestOutline(['A', 'B', 'C', 'D']);

function buildAreaOutline(finishedIds: string[]) {
  return {
    activeRoots: ROOTS.filter(({ task }) => !finishedIds.includes(task.id)),
    finishedRoots: ROOTS.filter(({ task }) => finishedIds.includes(task.id)),
    finishedCount: finishedIds.length,
  };
}

it('reports only the roots that were active before', () => {
  expect(getNewlyFinishedIds(buildAreaOutline(['D']), buildAreaOutline(['B', 'D']))).toEqual(['B']);
});

it('returns a retained root to its position and leaves it out of the finished count', () => {
  expect(retainFinishedRoots(buildAreaOutline(['B', 'D']), ['B'])).toEqual(buildAreaOutline(['D']));
});

it('does not duplicate a retained root that was reopened', () => {
  expect(retainFinishedRoots(buildAreaOutline([]), ['B'])).toEqual(buildAreaOutline([]));
});
