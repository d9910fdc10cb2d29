import { createSerialQueue } from './createSerialQueue';
import type { Database, SqlConnection, SqlOperation } from './Database';

export function createQueuedDatabase(connection: SqlConnection): Database {
  const queue = createSerialQueue();
  return {
    runQuery: (operation) => queue.enqueue(() => operation(connection)),
    runTransaction: (operation) => queue.enqueue(() => runInTransaction(connection, operation)),
    close: () => queue.enqueue(() => connection.close()),
  };
}

async function runInTransaction<Result>(
  connection: SqlConnection,
  operation: SqlOperation<Result>,
): Promise<Result> {
  await connection.runScript('BEGIN IMMEDIATE');
  try {
    const result = await operation(connection);
    await connection.runScript('COMMIT');
    return result;
  } catch (error) {
    // After a full disk or an I/O error SQLite has rolled back already, and ROLLBACK itself rejects.
    await Promise.allSettled([connection.runScript('ROLLBACK')]);
    throw error;
  }
}
