import assert from 'node:assert/strict';
import { BOARDS } from '../../src/domain/boards/boardCatalogue';
import { buildOutline, type OutlineNode } from '../../src/domain/outline/outline';
import { listAreas } from '../../src/services/areas/areaQueries';
import { getProgress } from '../../src/services/rewards/getProgress';
import { getPendingReminders, type TestContext } from '../helpers/createTestContext';
import { dumpDatabase } from '../helpers/dumpDatabase';
import { countPassedCheckpoints, sumValues } from '../helpers/rewards';
import { listStoredTasks } from '../helpers/tasks';

export async function takeSnapshot(context: TestContext) {
  const { momentumDays, awards, importRecords } = await dumpDatabase(context);
  return {
    ...context.session.getState(),
    momentumDays,
    awards,
    importRecords,
    now: context.clock.getNow(),
    tasks: await listStoredTasks(context),
    areas: await listAreas(context),
    progress: await getProgress(context),
    reminders: await getPendingReminders(context),
  };
}

type Snapshot = Awaited<ReturnType<typeof takeSnapshot>>;

/** A cycle leaves its tasks unreachable, and an orphan becomes a root that has a `parentId`. */
function assertValidOutline({ tasks }: Snapshot) {
  let reachedCount = 0;
  function visitNode(node: OutlineNode, parent: OutlineNode | null, level: number) {
    reachedCount += 1;
    assert.equal(node.task.parentId, parent?.task.id ?? null, 'a task is an orphan');
    assert.equal(node.task.areaId, (parent ?? node).task.areaId, 'a subtree spans two areas');
    assert.ok(level <= 4, 'a task is on a fifth level');
    assert.ok(node.progress >= 0 && node.progress <= 1, `progress is ${node.progress}`);
    for (const child of node.children) visitNode(child, node, level + 1);
  }
  for (const root of buildOutline(tasks)) visitNode(root, null, 1);
  assert.equal(reachedCount, tasks.length, 'tasks form a cycle');
}

function assertEndedDaysUnchanged(after: Snapshot, before: Snapshot) {
  const storedDays = new Set(after.momentumDays.map((day) => JSON.stringify(day)));
  for (const day of before.momentumDays.filter(({ date }) => date < after.today)) {
    assert.ok(storedDays.has(JSON.stringify(day)), `the Momentum row of ${day.date} changed`);
  }
}

function assertRewardsEqualAwards({ progress, awards, tasks }: Snapshot) {
  const checkpointCoins = 25 * countPassedCheckpoints(progress, BOARDS);
  assert.equal(progress.xp, sumValues(awards.map((award) => award.xp)));
  assert.equal(progress.coins, sumValues(awards.map((award) => award.coins)) + checkpointCoins);
  const unfinishedIds = new Set(tasks.filter((task) => task.status !== 'done').map((task) => task.id));
  assert.ok(!awards.some((award) => unfinishedIds.has(award.taskId)), 'a task that is not done has an award');
}

function assertDueRemindersPending({ tasks, areas, reminders, now }: Snapshot) {
  const activeAreaIds = areas.filter((area) => area.archivedAt === null).map((area) => area.id);
  const expectedTimes = tasks
    .filter(
      (task) =>
        task.status === 'open' && task.reminderOffsetMin !== null && activeAreaIds.includes(task.areaId),
    )
    .map((task) => Date.parse(`${task.dueDate}T${task.dueTime ?? '09:00'}`) - task.reminderOffsetMin * 60_000)
    .filter((time) => time > now.getTime())
    .sort((first, second) => first - second)
    .slice(0, 60);
  assert.equal(reminders.map(({ fireAt }) => Date.parse(fireAt)).join(), expectedTimes.join());
}

function assertQuotaRespected(after: Snapshot, before: Snapshot) {
  if (after.isPro || after.importRecords.length === before.importRecords.length) return;
  const monthKey = after.now.toISOString().slice(0, 7);
  const importCount = after.importRecords.filter((record) => record.monthKey === monthKey).length;
  assert.ok(importCount <= 5, `a free user made import ${importCount} of ${monthKey}`);
}

export function assertInvariants(after: Snapshot, before: Snapshot) {
  assertValidOutline(after);
  assertEndedDaysUnchanged(after, before);
  assertRewardsEqualAwards(after);
  assertDueRemindersPending(after);
  assertQuotaRespected(after, before);
}
