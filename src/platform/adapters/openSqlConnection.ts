import { openDatabaseAsync, type SQLiteStatement } from 'expo-sqlite';
import type { SqlConnection, SqlValue } from '../Database';

const DATABASE_FILE_NAME = 'inktrail.db';

/** The SQL of a bulk insert differs with its row count, so keeping its statement would only use memory. */
const MAX_CACHED_PARAMETER_COUNT = 32;

export async function openSqlConnection(): Promise<SqlConnection> {
  const database = await openDatabaseAsync(DATABASE_FILE_NAME);
  // Reuse saves two native calls a statement. `closeAsync` finalizes the statements.
  const idleStatementsBySql = new Map<string, SQLiteStatement[]>();

  async function executeSql<Row>(sql: string, parameters: readonly SqlValue[] = []): Promise<Row[]> {
    if (parameters.length > MAX_CACHED_PARAMETER_COUNT)
      return database.getAllAsync<Row>(sql, [...parameters]);
    const idleStatements = idleStatementsBySql.get(sql) ?? [];
    idleStatementsBySql.set(sql, idleStatements);
    // A statement has one cursor, so concurrent queries with the same SQL each take their own.
    const statement = idleStatements.pop() ?? (await database.prepareAsync(sql));
    try {
      const result = await statement.executeAsync<Row>([...parameters]);
      const rows = await result.getAllAsync();
      idleStatements.push(statement);
      return rows;
    } catch (error) {
      // Finalizing a failed statement rejects with the same error.
      await Promise.allSettled([statement.finalizeAsync()]);
      throw error;
    }
  }

  return {
    runScript: (sql) => database.execAsync(sql),
    async runStatement(sql, parameters) {
      await executeSql(sql, parameters);
    },
    selectRows: executeSql,
    close: () => database.closeAsync(),
  };
}
