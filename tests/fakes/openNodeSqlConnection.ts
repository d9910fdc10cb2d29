import { Database } from 'node-sqlite3-wasm';
import type { SqlConnection, SqlValue } from '../../src/platform/Database';

/** Opens real SQLite under Node, in memory unless `filePath` is given. */
export function openNodeSqlConnection(filePath?: string): SqlConnection {
  const database = new Database(filePath);
  // This build has no shared memory, so write-ahead logging needs an exclusive lock.
  database.exec('PRAGMA locking_mode = EXCLUSIVE');
  return {
    runScript: async (sql) => database.exec(sql),
    runStatement: async (sql, parameters = []) => {
      database.run(sql, [...parameters]);
    },
    selectRows: async <Row>(sql: string, parameters: readonly SqlValue[] = []) =>
      database.all(sql, [...parameters]) as Row[],
    close: async () => database.close(),
  };
}
