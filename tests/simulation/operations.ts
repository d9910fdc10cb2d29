import * as fc from 'fast-check';
import { addDaysToIsoDate } from '../../src/domain/dates/isoDate';
import { REPEAT_UNITS } from '../../src/domain/recurrence/RepeatRule';
import { PRIORITIES, type Task } from '../../src/domain/tasks/Task';
import { ValidationError } from '../../src/domain/ValidationError';
import { archiveArea, unarchiveArea } from '../../src/services/areas/areaWrites';
import { refreshSession } from '../../src/services/launch/refreshSession';
import { updateSettings } from '../../src/services/settings/updateSettings';
import { addTask } from '../../src/services/tasks/addTask';
import { carryOverdueTasks, carryTask } from '../../src/services/tasks/carryTasks';
import { cancelTask, markTaskDone, skipOccurrence } from '../../src/services/tasks/closeTasks';
import { deleteTask } from '../../src/services/tasks/deleteTask';
import { editTask } from '../../src/services/tasks/editTask';
import { moveTask } from '../../src/services/tasks/moveTask';
import { reopenTask } from '../../src/services/tasks/reopenTask';
import { undoLastWrite } from '../../src/services/write/undoLastWrite';
import {
  FITNESS_AREA_ID,
  launchTestContext,
  PERSONAL_AREA_ID,
  type TestContext,
  waitForReminders,
  WORK_AREA_ID,
} from '../helpers/createTestContext';
import { importLines } from '../helpers/reviews';
import { setSubscription } from '../helpers/rewards';
import { listStoredTasks } from '../helpers/tasks';

const TITLES = ['Pay rent', 'Water the plants', 'Book train tickets', 'Order the cake', 'Stretch'];

/** Every random value that any operation uses. */
const inputArbitrary = fc.record({
  taskIndex: fc.nat(99),
  otherTaskIndex: fc.nat(99),
  areaId: fc.constantFrom(WORK_AREA_ID, FITNESS_AREA_ID, PERSONAL_AREA_ID),
  dayOffset: fc.option(fc.integer({ min: -2, max: 3 })),
  hour: fc.nat(11),
  minuteCount: fc.integer({ min: -1500, max: 4000 }),
  lines: fc.subarray([...TITLES, ...TITLES.map((title) => `  [x] ${title}`)]),
  fields: fc.record({
    title: fc.constantFrom(...TITLES),
    dueTime: fc.constantFrom(null, '01:30', '09:00', '23:45'),
    priority: fc.constantFrom(...PRIORITIES),
    weight: fc.nat(11),
    reminderOffsetMin: fc.constantFrom(null, 0, 15, 1440),
    repeatRule: fc.option(
      fc.record({
        unit: fc.constantFrom(...REPEAT_UNITS),
        interval: fc.constantFrom(1, 2),
        weekdays: fc.constant([]),
      }),
      { freq: 2 },
    ),
  }),
});

type RandomInput = typeof inputArbitrary extends fc.Arbitrary<infer Value> ? Value : never;
type Input = RandomInput & { task: Task; otherTask: Task; dueDate: string | null };
type Operation = (context: TestContext, input: Input) => Promise<unknown>;

const UNDOABLE_OPERATIONS = {
  add: (context, { fields, areaId, dueDate }) => addTask(context, { ...fields, areaId, dueDate }),
  addChild: (context, { fields, areaId, dueDate, task }) =>
    addTask(context, { ...fields, areaId, dueDate, parentId: task.id }),
  edit: (context, { task, fields, dueDate }) => editTask(context, task.id, { ...fields, dueDate }),
  complete: (context, { task }) => markTaskDone(context, task.id),
  completeAll: (context, { task }) => markTaskDone(context, task.id, { includesOpenDescendants: true }),
  reopen: (context, { task }) => reopenTask(context, task.id),
  cancel: (context, { task }) => cancelTask(context, task.id),
  skip: (context, { task }) => skipOccurrence(context, task.id),
  carry: (context, { task }) => carryTask(context, task.id),
  carryAll: (context) => carryOverdueTasks(context),
  delete: (context, { task }) => deleteTask(context, task.id),
  moveToArea: (context, { task, areaId }) =>
    moveTask(context, task.id, { areaId, parentId: null, position: 'first' }),
  moveInside: (context, { task, otherTask: { areaId, id } }) =>
    moveTask(context, task.id, { areaId, parentId: id, position: 'last' }),
  moveAfter: (context, { task, otherTask: { areaId, parentId, id } }) =>
    moveTask(context, task.id, { areaId, parentId, position: { afterTaskId: id } }),
  archive: (context, { areaId }) => archiveArea(context, areaId),
  unarchive: (context, { areaId }) => unarchiveArea(context, areaId),
} satisfies Record<string, Operation>;

const OPERATIONS: Record<string, Operation> = {
  ...UNDOABLE_OPERATIONS,
  undo: undoLastWrite,
  scan: (context, { lines }) => importLines(context, lines),
  subscribe: (context) => setSubscription(context, 'active'),
  lapse: (context) => setSubscription(context, 'expired'),
  restart: async (context) => Object.assign(context, await launchTestContext(context)),
  changeDayStart: (context, { hour }) => updateSettings(context, { dayStartHour: hour }),
  changeClock: (context, { minuteCount }) => {
    context.clock.advanceMinutes(minuteCount);
    return refreshSession(context);
  },
};

interface Step {
  name: string;
  input: RandomInput;
}

function createStepArbitrary(operations: object): fc.Arbitrary<Step> {
  return fc.record({ name: fc.constantFrom(...Object.keys(operations)), input: inputArbitrary });
}

export const stepArbitrary = createStepArbitrary(OPERATIONS);
export const undoableStepArbitrary = createStepArbitrary(UNDOABLE_OPERATIONS);

/** Runs `step`, or adds a task when there is none. A refusal with a `ValidationError` is a valid outcome. */
export async function runStep(context: TestContext, { name, input }: Step) {
  const tasks = await listStoredTasks(context);
  const { today } = context.session.getState();
  const operation = OPERATIONS[tasks.length === 0 ? 'add' : name];
  try {
    await operation(context, {
      ...input,
      task: tasks[input.taskIndex % tasks.length],
      otherTask: tasks[input.otherTaskIndex % tasks.length],
      dueDate: input.dayOffset === null ? null : addDaysToIsoDate(today, input.dayOffset),
    });
  } catch (error) {
    if (!(error instanceof ValidationError)) throw error;
  }
  await waitForReminders(context);
}
