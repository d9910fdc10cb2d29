import { DEFAULT_AREAS } from '../src/domain/areas/Area';
import {
  addArea,
  archiveArea,
  editArea,
  reorderAreas,
  unarchiveArea,
} from '../src/services/areas/areaWrites';
import { completeOnboarding } from '../src/services/areas/completeOnboarding';
import { deleteAllData } from '../src/services/backup/deleteAllData';
import { exportBackup } from '../src/services/backup/exportBackup';
import { readBackup } from '../src/services/backup/readBackup';
import { restoreBackup } from '../src/services/backup/restoreBackup';
import { buyCosmetic, equipCosmetic, unequipSlot } from '../src/services/cosmetics/cosmeticWrites';
import { refreshPlannerDate } from '../src/services/launch/refreshPlannerDate';
import { completeFromReminder } from '../src/services/reminders/completeFromReminder';
import { activateBoard, leaveFrozenBoard } from '../src/services/rewards/boardWrites';
import { carryOverdueTasks, carryTask } from '../src/services/tasks/carryTasks';
import { cancelTask, markTaskDone, skipOccurrence } from '../src/services/tasks/closeTasks';
import { deleteTask } from '../src/services/tasks/deleteTask';
import { editTask } from '../src/services/tasks/editTask';
import { moveTask } from '../src/services/tasks/moveTask';
import { reopenTask } from '../src/services/tasks/reopenTask';
import { undoLastWrite } from '../src/services/write/undoLastWrite';
import {
  createTestContext,
  FITNESS_AREA_ID,
  PERSONAL_AREA_ID,
  type TestContext,
  waitForReminders,
  WORK_AREA_ID,
} from './helpers/createTestContext';
import { dumpDatabase } from './helpers/dumpDatabase';
import { importLines } from './helpers/reviews';
import { setProgress, setSubscription } from './helpers/rewards';
import { addTestTask } from './helpers/tasks';

const ignoreProgress = async () => undefined;

/** Returns a subscriber's planner in which every write service has something to change. */
async function createPlanner() {
  const context = await createTestContext();
  // Reconciliation then runs no statement of its own after the commit.
  context.notifications.permission = 'denied';
  await (await exportBackup(context, ignoreProgress)).share();
  context.documents.setPickedText(context.documents.sharedDocuments[0].text);
  const backup = await readBackup(context.documents.pickedDocument, ignoreProgress);

  await setSubscription(context, 'active');
  await setProgress(context, { coins: 1000, activeBoardId: 'saffron-dunes' });
  await buyCosmetic(context, 'hat-beanie');
  await buyCosmetic(context, 'hat-crown');
  await archiveArea(context, PERSONAL_AREA_ID);
  const schedule = { dueDate: '2027-05-10', repeatRule: { unit: 'day' as const, interval: 1, weekdays: [] } };
  const { id: openId } = await addTestTask(context, { title: 'Water the plants', ...schedule });
  await addTestTask(context, { parentId: openId });
  const { id: doneId } = await addTestTask(context, schedule);
  await markTaskDone(context, doneId);
  return { context, openId, doneId, backup };
}

type Planner = Awaited<ReturnType<typeof createPlanner>>;
type Action = (context: TestContext, planner: Planner) => unknown;

const WRITES: { name: string; runWrite: Action; prepareState?: Action }[] = [
  { name: 'addTask', runWrite: (context) => addTestTask(context) },
  { name: 'editTask', runWrite: (context, { openId }) => editTask(context, openId, { weight: 5 }) },
  {
    name: 'markTaskDone',
    runWrite: (context, { openId }) => markTaskDone(context, openId, { includesOpenDescendants: true }),
  },
  { name: 'reopenTask', runWrite: (context, { doneId }) => reopenTask(context, doneId) },
  { name: 'cancelTask', runWrite: (context, { doneId }) => cancelTask(context, doneId) },
  { name: 'skipOccurrence', runWrite: (context, { openId }) => skipOccurrence(context, openId) },
  { name: 'carryTask', runWrite: (context, { openId }) => carryTask(context, openId) },
  { name: 'carryOverdueTasks', runWrite: carryOverdueTasks },
  { name: 'deleteTask', runWrite: (context, { openId }) => deleteTask(context, openId) },
  {
    name: 'moveTask',
    runWrite: (context, { openId }) =>
      moveTask(context, openId, { areaId: FITNESS_AREA_ID, parentId: null, position: 'last' }),
  },
  {
    name: 'completeFromReminder',
    runWrite: (context, { openId }) =>
      completeFromReminder(context, { responseId: '1', taskId: openId, action: 'done' }),
  },
  { name: 'undoLastWrite', runWrite: undoLastWrite },
  {
    name: 'importChecklist',
    runWrite: (context) => importLines(context, ['[x] Water the plants', 'Buy milk']),
  },
  {
    name: 'addArea',
    runWrite: (context) => addArea(context, { name: 'Garden', colour: 'teal', icon: 'home' }),
  },
  { name: 'editArea', runWrite: (context) => editArea(context, WORK_AREA_ID, { name: 'Studio' }) },
  { name: 'reorderAreas', runWrite: (context) => reorderAreas(context, [FITNESS_AREA_ID]) },
  { name: 'archiveArea', runWrite: (context) => archiveArea(context, WORK_AREA_ID) },
  { name: 'unarchiveArea', runWrite: (context) => unarchiveArea(context, PERSONAL_AREA_ID) },
  { name: 'buyCosmetic', runWrite: (context) => buyCosmetic(context, 'hat-ranger') },
  { name: 'equipCosmetic', runWrite: (context) => equipCosmetic(context, 'hat-beanie') },
  { name: 'unequipSlot', runWrite: (context) => unequipSlot(context, 'hat') },
  { name: 'activateBoard', runWrite: (context) => activateBoard(context, 'fern-meadow') },
  { name: 'refreshEntitlement', runWrite: (context) => setSubscription(context, 'expired') },
  {
    name: 'leaveFrozenBoard',
    runWrite: leaveFrozenBoard,
    prepareState: (context) => setSubscription(context, 'expired'),
  },
  {
    name: 'refreshPlannerDate',
    runWrite: refreshPlannerDate,
    prepareState: ({ clock }) => clock.setNow('2027-05-20T09:00'),
  },
  {
    name: 'restoreBackup',
    runWrite: (context, { backup }) => restoreBackup(context, backup, ignoreProgress),
  },
  { name: 'deleteAllData', runWrite: deleteAllData },
  {
    name: 'completeOnboarding',
    runWrite: (context) => completeOnboarding(context, DEFAULT_AREAS),
    prepareState: deleteAllData,
  },
];

/** Fails the statement at `failureIndex`. Returns false when the write commits before that index. */
async function runWithFault(planner: Planner, runWrite: Action, failureIndex: number) {
  const { context } = planner;
  const statements: string[] = [];
  context.sqlConnection.shouldFail = (sql) => {
    if (statements.includes('COMMIT')) return false;
    statements.push(sql);
    return statements.length === failureIndex + 1;
  };
  await Promise.allSettled([runWrite(context, planner)]);
  await waitForReminders(context);
  context.sqlConnection.stopFailing();
  return statements.length > failureIndex;
}

it.each(WRITES)(
  '$name changes the database only when none of its statements fails',
  async ({ runWrite, prepareState }) => {
    const planner = await createPlanner();
    await prepareState?.(planner.context, planner);
    const initialRows = await dumpDatabase(planner.context);

    for (let failureIndex = 0; await runWithFault(planner, runWrite, failureIndex); failureIndex += 1) {
      expect(await dumpDatabase(planner.context)).toEqual(initialRows);
    }

    expect(await dumpDatabase(planner.context)).not.toEqual(initialRows);
  },
);
