import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setImmediate as waitForPromises } from 'node:timers/promises';
import { createFakeDependencies } from '../../../tests/fakes/createFakeDependencies';
import { openNodeSqlConnection } from '../../../tests/fakes/openNodeSqlConnection';
import { exportText, FIXTURE_EXPORT_TEXT, restoreText } from '../../../tests/helpers/backups';
import {
  getPendingReminders,
  launchTestContext,
  waitForReminders,
} from '../../../tests/helpers/createTestContext';
import { dumpDatabase } from '../../../tests/helpers/dumpDatabase';
import { setSubscription } from '../../../tests/helpers/rewards';
import { addTestTask } from '../../../tests/helpers/tasks';
import { DEFAULT_SETTINGS } from '../../domain/settings/Settings';
import { closeApp } from '../launch/launchApp';
import { refreshSession } from '../launch/refreshSession';
import { deleteAllData } from './deleteAllData';

async function createFilledContext(dependencies = createFakeDependencies()) {
  const context = await launchTestContext(dependencies);
  await restoreText(context, FIXTURE_EXPORT_TEXT);
  await waitForReminders(context);
  return context;
}

it('leaves every table empty, also after a return to the foreground', async () => {
  const context = await createFilledContext();

  await deleteAllData(context);
  await refreshSession(context);

  expect(Object.values(await dumpDatabase(context)).flat()).toEqual([]);
});

it('leaves no task text in the database file or its write-ahead log', async () => {
  const directory = mkdtempSync(path.join(tmpdir(), 'inktrail-'));
  const dependencies = createFakeDependencies();
  const connection = openNodeSqlConnection(path.join(directory, 'inktrail.db'));
  const context = await createFilledContext(
    Object.assign(dependencies, { openSqlConnection: async () => connection }),
  );

  await deleteAllData(context);

  const files = readdirSync(directory, { withFileTypes: true }).filter((entry) => entry.isFile());
  const storedBytes = Buffer.concat(files.map(({ name }) => readFileSync(path.join(directory, name))));
  await closeApp(context);
  rmSync(directory, { recursive: true });
  expect(storedBytes.includes('CREATE TABLE tasks')).toBe(true);
  expect(storedBytes.includes('Morning run')).toBe(false);
});

it('empties the key-value store', async () => {
  const context = await createFilledContext();
  context.storeAccount.setState({ billing: 'failing' });

  await deleteAllData(context);

  expect([...context.keyValueStore.items]).toEqual([]);
});

it('deletes a cached export', async () => {
  const context = await createFilledContext();
  await exportText(context);

  await deleteAllData(context);

  expect(context.temporaryFiles.listUris()).toEqual([]);
});

it('cancels the pending reminders', async () => {
  const context = await createFilledContext();

  await deleteAllData(context);

  expect(await getPendingReminders(context)).toEqual([]);
});

it('resets the session to that of a fresh install', async () => {
  const context = await createFilledContext();
  await addTestTask(context);

  await deleteAllData(context);

  expect(context.session.getState()).toMatchObject({
    isOnboarded: false,
    settings: DEFAULT_SETTINGS,
    undoChangeSet: null,
  });
});

it('gets Pro back from the store for a subscriber', async () => {
  const context = await createFilledContext();
  await setSubscription(context, 'active');

  await deleteAllData(context);
  await waitForPromises();

  expect(context.session.getState().isPro).toBe(true);
});

it('changes nothing when the transaction fails', async () => {
  const context = await createFilledContext();
  const getState = async () => [
    await dumpDatabase(context),
    await getPendingReminders(context),
    context.session.getState(),
    [...context.keyValueStore.items],
  ];
  const expectedState = await getState();
  context.sqlConnection.failWrites();

  await expect(deleteAllData(context)).rejects.toThrow('disk I/O error');

  expect(await getState()).toEqual(expectedState);
});

it('clears the other stores and reports it when one of them fails', async () => {
  const context = await createFilledContext();
  jest.spyOn(context.keyValueStore, 'removeAllItems').mockRejectedValue(new Error('storage error'));

  expect(await deleteAllData(context)).toEqual({ isComplete: false });
  expect(await getPendingReminders(context)).toEqual([]);
});
