import { flattenOutline } from '../../src/domain/outline/flattenOutline';
import { buildOutline } from '../../src/domain/outline/outline';
import { createTask } from '../../src/domain/tasks/createTask';

const TIME = { now: new Date('2027-05-11T09:00Z'), today: '2027-05-11', dayStartHour: 4 };

/** Builds trees in area `work` from lines such as `['A', '-B', '--C']`: dashes are depth, the rest the id. */
export function buildTestOutline(lines: string[]) {
  const ancestorIds: string[] = [];
  const tasks = lines.map((line, sortIndex) => {
    const id = line.replace(/^-+/, '');
    const depth = line.length - id.length;
    ancestorIds[depth] = id;
    const parentId = ancestorIds[depth - 1] ?? null;
    return createTask({ id, areaId: 'work', parentId, sortIndex, source: 'manual' }, { title: id }, TIME);
  });
  return buildOutline(tasks);
}

export function buildTestRows(lines: string[], collapsedIds: string[] = []) {
  const rows = flattenOutline(buildTestOutline(lines), new Set(collapsedIds));
  function getRow(taskId: string) {
    const row = rows.find(({ task }) => task.id === taskId);
    if (!row) throw new Error(`taskId must name a visible row, received ${taskId}`);
    return row;
  }
  return { rows, getRow };
}
