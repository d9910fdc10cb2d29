import * as fc from 'fast-check';
import { exportText, restoreText } from '../../../tests/helpers/backups';
import {
  createTestContext,
  getPendingReminders,
  type TestContext,
} from '../../../tests/helpers/createTestContext';
import { dumpDatabase } from '../../../tests/helpers/dumpDatabase';
import { importLines } from '../../../tests/helpers/reviews';
import { addCompletedTasks, addTestTask, listStoredTasks } from '../../../tests/helpers/tasks';
import { addDaysToIsoDate } from '../../domain/dates/isoDate';
import { REPEAT_UNITS, WEEKDAYS } from '../../domain/recurrence/RepeatRule';
import { MAX_REMINDER_OFFSET_MIN, PRIORITIES, type TaskFields } from '../../domain/tasks/Task';
import { ValidationError } from '../../domain/ValidationError';
import { listAreas } from '../areas/areaQueries';
import { addArea, archiveArea } from '../areas/areaWrites';
import { buyCosmetic } from '../cosmetics/cosmeticWrites';
import { refreshSession } from '../launch/refreshSession';
import { updateSettings } from '../settings/updateSettings';
import { carryOverdueTasks, carryTask } from '../tasks/carryTasks';
import { cancelTask, markTaskDone, skipOccurrence } from '../tasks/closeTasks';
import { deleteTask } from '../tasks/deleteTask';
import { editTask } from '../tasks/editTask';
import { moveTask } from '../tasks/moveTask';
import { reopenTask } from '../tasks/reopenTask';
import { undoLastWrite } from '../write/undoLastWrite';
import { deleteAllData } from './deleteAllData';

const PARAMETERS = { seed: 20270511, numRuns: 12 };

/** Operations target the newest tasks, so that several of them act on the same one. */
const RECENT_TASK_COUNT = 5;

interface Operands {
  taskId: string;
  areaId: string;
  fields: TaskFields;
  /** From 0 to 11. */
  amount: number;
}

const OPERATIONS: Record<string, (context: TestContext, operands: Operands) => Promise<unknown>> = {
  addTask: (context, { areaId, fields }) => addTestTask(context, { ...fields, areaId }),
  addSubtask: (context, { taskId, fields }) => addTestTask(context, { ...fields, parentId: taskId }),
  addDoneTask: async (context, { fields }) => markTaskDone(context, (await addTestTask(context, fields)).id),
  editTask: (context, { taskId, fields }) => editTask(context, taskId, fields),
  completeTask: (context, { taskId }) => markTaskDone(context, taskId, { includesOpenDescendants: true }),
  reopenTask: (context, { taskId }) => reopenTask(context, taskId),
  cancelTask: (context, { taskId }) => cancelTask(context, taskId),
  skipOccurrence: (context, { taskId }) => skipOccurrence(context, taskId),
  deleteTask: (context, { taskId }) => deleteTask(context, taskId),
  carryTask: (context, { taskId }) => carryTask(context, taskId),
  carryOverdueTasks,
  undoLastWrite,
  moveTask: (context, { taskId, areaId }) =>
    moveTask(context, taskId, { areaId, parentId: null, position: 'first' }),
  importList: (context, { amount }) => importLines(context, [`Pack ${amount} boxes`, '  [x] Find the tape']),
  addArea: (context, { fields }) => addArea(context, { name: fields.title, colour: 'teal', icon: 'star' }),
  archiveArea: (context, { areaId }) => archiveArea(context, areaId),
  buyCosmetic: (context) => buyCosmetic(context, 'scarf-berry'),
  changeDayStart: (context, { amount }) => updateSettings(context, { dayStartHour: amount }),
  advanceClock: (context, { amount }) => {
    context.clock.advanceMinutes(amount * 7 * 60);
    return refreshSession(context);
  },
};

const textArbitrary = fc.oneof(
  fc.string({ unit: 'binary', minLength: 1 }),
  fc.string({ unit: 'grapheme', minLength: 1 }),
  fc.constantFrom(
    '"\\\r\n\u2028\0',
    'a\uFEFF\uFFFD',
    '👩‍👩‍👧 שלום e\u0301',
    "'); DROP TABLE tasks; --",
    '🎂'.repeat(200),
  ),
);

const fieldsArbitrary = fc.record({
  title: textArbitrary,
  notes: fc.option(textArbitrary),
  dueDate: fc.option(fc.nat(20).map((dayCount) => addDaysToIsoDate('2027-05-08', dayCount))),
  dueTime: fc.constantFrom(null, '00:30', '17:45'),
  priority: fc.constantFrom(...PRIORITIES),
  weight: fc.integer({ min: 1, max: 10 }),
  reminderOffsetMin: fc.constantFrom(null, 0, 15, MAX_REMINDER_OFFSET_MIN),
  repeatRule: fc.option(
    fc.record({
      unit: fc.constantFrom(...REPEAT_UNITS),
      interval: fc.integer({ min: 1, max: 3 }),
      weekdays: fc.subarray([...WEEKDAYS]),
    }),
    { freq: 2 },
  ),
});

const stepArbitrary = fc.record({
  name: fc.constantFrom(...Object.keys(OPERATIONS)),
  fields: fieldsArbitrary,
  amount: fc.nat(11),
});

async function runStep(
  context: TestContext,
  { name, fields, amount }: { name: string } & Pick<Operands, 'fields' | 'amount'>,
) {
  const areas = await listAreas(context);
  const areaId = areas[amount % areas.length]?.id ?? '';
  const taskId = (await listStoredTasks(context)).at(-1 - (amount % RECENT_TASK_COUNT))?.id ?? '';
  await OPERATIONS[name]?.(context, { taskId, areaId, fields, amount }).catch((error) => {
    if (!(error instanceof ValidationError)) throw error;
  });
}

async function getUserData(context: TestContext) {
  return {
    tables: await dumpDatabase(context),
    taskOrder: (await listStoredTasks(context)).map(({ id }) => id),
    settings: context.session.getState().settings,
    reminders: new Set(await getPendingReminders(context)),
  };
}

it('gives equal data and the same pending reminders after export, delete all and restore', async () => {
  const stepsArbitrary = fc.array(stepArbitrary, { minLength: 1, maxLength: 80, size: 'max' });
  await fc.assert(
    fc.asyncProperty(stepsArbitrary, async (steps) => {
      const context = await createTestContext();
      await addCompletedTasks(context, 20);
      for (const step of steps) await runStep(context, step);
      const expectedData = await getUserData(context);

      const text = await exportText(context);
      await deleteAllData(context);
      await restoreText(context, text);

      expect(await getUserData(context)).toEqual(expectedData);
    }),
    PARAMETERS,
  );
});
