import { openDatabaseAsync } from 'expo-sqlite';
import type { SqlConnection } from '../Database';

const DATABASE_FILE_NAME = 'inktrail.db';

export async function openSqlConnection(): Promise<SqlConnection> {
  const database = await openDatabaseAsync(DATABASE_FILE_NAME);

  return {
    runScript: (sql) => database.execAsync(sql),
    async runStatement(sql, parameters = []) {
      await database.runAsync(sql, [...parameters]);
    },
    selectRows: (sql, parameters = []) => database.getAllAsync(sql, [...parameters]),
    close: () => database.closeAsync(),
  };
}
