import { exportText, FIXTURE_EXPORT_TEXT, restoreText } from '../../../tests/helpers/backups';
import {
  createTestContext,
  getPendingReminders,
  launchTestContext,
  waitForReminders,
} from '../../../tests/helpers/createTestContext';
import { dumpDatabase } from '../../../tests/helpers/dumpDatabase';
import { addTestImports } from '../../../tests/helpers/reviews';
import { setSubscription } from '../../../tests/helpers/rewards';
import { addCompletedTasks, addTestTask, listStoredTasks } from '../../../tests/helpers/tasks';
import { getEquippedCosmetics } from '../cosmetics/getEquippedCosmetics';
import { getMomentumDay } from '../momentum/getMomentumDay';
import { getImportQuota } from '../scan/getImportQuota';
import { updateSettings } from '../settings/updateSettings';
import { deleteTask } from '../tasks/deleteTask';
import { undoLastWrite } from '../write/undoLastWrite';

const FIXTURE = JSON.parse(FIXTURE_EXPORT_TEXT);

async function dumpRestoredTables(text: string) {
  const context = await createTestContext();
  await restoreText(context, text);
  return dumpDatabase(context);
}

function reverseArray(_key: string, value: unknown) {
  return Array.isArray(value) ? [...value].reverse() : value;
}

function reverseKeys(_key: string, value: unknown) {
  const isObject = typeof value === 'object' && value !== null && !Array.isArray(value);
  return isObject ? Object.fromEntries(Object.entries(value).reverse()) : value;
}

it.each([
  ['indentation', JSON.stringify(FIXTURE, null, '\t')],
  ['a byte order mark', `\uFEFF${FIXTURE_EXPORT_TEXT}`],
  ['CRLF line endings', FIXTURE_EXPORT_TEXT.replaceAll('\n', '\r\n')],
  ['unescaped Unicode on one line', JSON.stringify(FIXTURE)],
  ['reversed keys', JSON.stringify(FIXTURE, reverseKeys)],
  ['reversed arrays', JSON.stringify(FIXTURE, reverseArray)],
  ['unknown fields', FIXTURE_EXPORT_TEXT.replaceAll('"id":', '"comment":"x","id":')],
])('restores the same rows from a file with %s', async (_description, text) => {
  expect(await dumpRestoredTables(text)).toEqual(await dumpRestoredTables(FIXTURE_EXPORT_TEXT));
});

it('keeps the row order of tasks that were reordered in the file', async () => {
  const context = await createTestContext();

  await restoreText(context, JSON.stringify(FIXTURE, reverseArray));

  expect(FIXTURE.tasks).toMatchObject(await listStoredTasks(context));
});

it('leaves none of the previous tasks or rewards', async () => {
  const context = await createTestContext();
  await addCompletedTasks(context, 4);

  await restoreText(context, FIXTURE_EXPORT_TEXT);

  expect(await dumpDatabase(context)).toEqual(await dumpRestoredTables(FIXTURE_EXPORT_TEXT));
});

it('stores the settings for the next launch', async () => {
  const context = await createTestContext();

  await restoreText(context, FIXTURE_EXPORT_TEXT);

  expect((await launchTestContext(context)).session.getState().settings).toEqual(FIXTURE.settings);
});

it('counts the imports of both the phone and the export', async () => {
  const context = await createTestContext();
  await addTestImports(context, 2);

  await restoreText(context, FIXTURE_EXPORT_TEXT);

  expect((await getImportQuota(context)).remainingCount).toBe(2);
});

it('counts once an import that both the phone and the export hold', async () => {
  const context = await createTestContext();
  await addTestImports(context, 2);

  await restoreText(context, await exportText(context));

  expect((await getImportQuota(context)).remainingCount).toBe(3);
});

it('freezes the days since the export from the restored tasks', async () => {
  const context = await createTestContext({ now: '2027-05-15T09:00' });

  await restoreText(context, FIXTURE_EXPORT_TEXT);

  const { momentumDays } = await dumpDatabase(context);
  expect(momentumDays?.map(({ total }) => total)).toEqual([0, 85, 60, 0, 20, 0, 0]);
});

it('keeps the score of a day that has ended under the restored day start only', async () => {
  const context = await createTestContext({ now: '2027-05-10T12:00' });
  await updateSettings(context, { dayStartHour: 11 });
  context.clock.setNow('2027-05-11T09:00');

  await restoreText(context, FIXTURE_EXPORT_TEXT);

  expect((await getMomentumDay(context, '2027-05-10')).total).toBe(85);
});

it('replaces the pending reminders', async () => {
  const context = await createTestContext();
  await addTestTask(context, { dueDate: '2027-05-12', reminderOffsetMin: 0 });

  await restoreText(context, FIXTURE_EXPORT_TEXT);

  expect(await getPendingReminders(context)).toMatchObject([
    { title: 'Call the café ☕', fireAt: '2027-05-11T16:45:00.000Z' },
    { title: 'Morning run', fireAt: '2027-05-13T07:20:00.000Z' },
  ]);
});

it('discards the undo of the previous write', async () => {
  const context = await createTestContext();
  await deleteTask(context, (await addTestTask(context)).id);
  await restoreText(context, FIXTURE_EXPORT_TEXT);

  await undoLastWrite(context);

  expect(await dumpDatabase(context)).toEqual(await dumpRestoredTables(FIXTURE_EXPORT_TEXT));
});

it('leaves a premium cosmetic owned but unequipped for a free user', async () => {
  const { ownedCosmetics } = await dumpRestoredTables(FIXTURE_EXPORT_TEXT);

  expect(ownedCosmetics).toMatchObject([
    { cosmeticId: 'hat-flowers', equipped: 0 },
    { cosmeticId: 'scarf-berry', equipped: 1 },
  ]);
});

it('keeps a premium cosmetic equipped for a subscriber', async () => {
  const context = await createTestContext();
  await setSubscription(context, 'active');

  await restoreText(context, FIXTURE_EXPORT_TEXT);

  expect((await getEquippedCosmetics(context)).hat).toBe('hat-flowers');
});

it('changes nothing when any statement of its transaction fails', async () => {
  const context = await createTestContext();
  await addCompletedTasks(context, 1);
  await addTestImports(context, 1);
  await waitForReminders(context);
  const getState = async () => [
    await dumpDatabase(context),
    context.session.getState(),
    [...context.keyValueStore.items],
  ];
  const expectedState = await getState();
  let failedSql = '';

  for (let failingIndex = 0; failedSql !== 'COMMIT'; failingIndex += 1) {
    const statements: string[] = [];
    context.sqlConnection.shouldFail = (sql) => statements.push(sql) === failingIndex + 1;
    await expect(restoreText(context, FIXTURE_EXPORT_TEXT)).rejects.toThrow('disk I/O error');
    failedSql = statements[failingIndex] ?? '';

    expect(await getState()).toEqual(expectedState);
  }
});

it('reports settings that could not be saved', async () => {
  const context = await createTestContext();
  jest.spyOn(context.keyValueStore, 'setItem').mockRejectedValue(new Error('disk full'));

  expect(await restoreText(context, FIXTURE_EXPORT_TEXT)).toEqual({ areSettingsSaved: false });
});
