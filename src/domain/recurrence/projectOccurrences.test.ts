import { createTask } from '../tasks/createTask';
import type { Task } from '../tasks/Task';
import { projectOccurrences } from './projectOccurrences';

const TODAY = '2027-05-11';
const RANGE = { startDate: '2027-05-10', endDate: '2027-05-14' };

function buildDailyTask(fields: Partial<Task> = {}): Task {
  const task = createTask(
    { id: 'task', areaId: 'area', parentId: null, sortIndex: 0, source: 'manual' },
    {
      title: 'Stretch',
      dueDate: fields.dueDate ?? TODAY,
      repeatRule: { unit: 'day', interval: 1, weekdays: [] },
    },
    { now: new Date('2027-05-11T09:00'), today: TODAY, dayStartHour: 4 },
  );
  return { ...task, ...fields };
}

function listProjectedDates(...tasks: Task[]) {
  return projectOccurrences(tasks, RANGE, TODAY).map(({ date }) => date);
}

it('lists the dates after the due date up to the end of the range', () => {
  expect(listProjectedDates(buildDailyTask({ dueDate: '2027-05-12' }))).toEqual(['2027-05-13', '2027-05-14']);
});

it('starts tomorrow for an overdue task', () => {
  expect(listProjectedDates(buildDailyTask({ dueDate: '2027-05-03' }))[0]).toBe('2027-05-12');
});

it('lists nothing for a cancelled task', () => {
  expect(listProjectedDates(buildDailyTask({ status: 'cancelled' }))).toEqual([]);
});

it('lists nothing for a reopened task whose next occurrence exists', () => {
  expect(listProjectedDates(buildDailyTask({ nextOccurrenceId: 'next' }))).toEqual([]);
});

it('lists nothing for a task under a repeating ancestor', () => {
  const parent = buildDailyTask({ id: 'parent', dueDate: RANGE.endDate });

  expect(listProjectedDates(parent, buildDailyTask({ parentId: parent.id }))).toEqual([]);
});
