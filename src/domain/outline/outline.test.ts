import type { TaskStatus } from '../tasks/Task';
import { buildOutline, type OutlineFields, toPercent } from './outline';

function buildTask(id: string, parentId: string | null, status: TaskStatus, weight = 1) {
  return { id, parentId, status, weight };
}

function getRootProgress(rootStatus: TaskStatus, descendants: OutlineFields[]) {
  return buildOutline([buildTask('root', null, rootStatus), ...descendants])[0]?.progress;
}

it('weights the progress of children', () => {
  const children = [buildTask('a', 'root', 'done', 3), buildTask('b', 'root', 'open', 1)];

  expect(getRootProgress('open', children)).toBe(0.75);
});

it('counts the partial progress of a child that is a parent', () => {
  const children = [buildTask('a', 'root', 'open'), buildTask('b', 'root', 'open')];
  const grandchildren = [buildTask('a1', 'a', 'done'), buildTask('a2', 'a', 'open')];

  expect(getRootProgress('open', [...children, ...grandchildren])).toBe(0.25);
});

it('leaves cancelled children out', () => {
  const children = [buildTask('a', 'root', 'done'), buildTask('b', 'root', 'cancelled', 9)];

  expect(getRootProgress('open', children)).toBe(1);
});

it('uses the status of a parent whose children are all cancelled', () => {
  expect(getRootProgress('done', [buildTask('a', 'root', 'cancelled')])).toBe(1);
});

it.each([
  [0, 0],
  [0.001, 1],
  [0.375, 38],
  [0.999, 99],
  [1, 100],
])('shows a progress of %f as %i percent', (progress, expectedPercent) => {
  expect(toPercent(progress)).toBe(expectedPercent);
});
