import type { Database } from '../../platform/Database';
import { selectNumber } from '../sql';
import { INITIAL_SCHEMA } from './initialSchema';

/** The migration at index n takes the schema from `user_version` n to n + 1. */
const MIGRATIONS = [INITIAL_SCHEMA];

const CONNECTION_PRAGMAS = 'PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON';

export class NewerSchemaError extends Error {
  override readonly name = 'NewerSchemaError';
}

/** Configures the connection and migrates the schema. Leaves a database of a newer release untouched. */
export async function prepareDatabase(database: Database): Promise<void> {
  const storedVersion = await database.runQuery((executor) => selectNumber(executor, 'PRAGMA user_version'));
  if (storedVersion > MIGRATIONS.length) {
    throw new NewerSchemaError(`user_version must be at most ${MIGRATIONS.length}, found ${storedVersion}`);
  }
  await database.runQuery((executor) => executor.runScript(CONNECTION_PRAGMAS));
  for (const [index, migration] of MIGRATIONS.entries()) {
    if (index < storedVersion) continue;
    await database.runTransaction((executor) =>
      executor.runScript(`${migration} PRAGMA user_version = ${index + 1};`),
    );
  }
}
