import { openNodeSqlConnection } from '../../tests/fakes/openNodeSqlConnection';
import { createQueuedDatabase } from './createQueuedDatabase';
import type { SqlExecutor } from './Database';

async function createDatabase() {
  const database = createQueuedDatabase(openNodeSqlConnection());
  await database.runQuery((executor) => executor.runScript('CREATE TABLE items (value UNIQUE)'));
  return database;
}

const insertItem = (executor: SqlExecutor) =>
  executor.runStatement('INSERT OR ROLLBACK INTO items VALUES (1)');
const selectItems = (executor: SqlExecutor) => executor.selectRows('SELECT value FROM items');

async function insertItemAndThrow(executor: SqlExecutor) {
  await insertItem(executor);
  throw new Error('operation failed');
}

it('rolls back a transaction that rejects', async () => {
  const database = await createDatabase();

  await expect(database.runTransaction(insertItemAndThrow)).rejects.toThrow('operation failed');

  expect(await database.runQuery(selectItems)).toEqual([]);
});

it('runs a read after the transaction that was queued before it', async () => {
  const database = await createDatabase();

  const [, rows] = await Promise.all([database.runTransaction(insertItem), database.runQuery(selectItems)]);

  expect(rows).toEqual([{ value: 1 }]);
});

it('commits a transaction that overlaps one that fails', async () => {
  const database = await createDatabase();

  await Promise.allSettled([
    database.runTransaction(insertItemAndThrow),
    database.runTransaction(insertItem),
  ]);

  expect(await database.runQuery(selectItems)).toEqual([{ value: 1 }]);
});

it('reports the original error when SQLite has rolled back by itself', async () => {
  const database = await createDatabase();
  await database.runTransaction(insertItem);

  await expect(database.runTransaction(insertItem)).rejects.toThrow('UNIQUE constraint failed');
});
