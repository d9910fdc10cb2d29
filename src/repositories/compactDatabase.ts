import type { SqlExecutor } from '../platform/Database';

/** Rewrites the file and empties the write-ahead log, so neither keeps deleted rows. Fails inside a transaction. */
export function compactDatabase(executor: SqlExecutor): Promise<void> {
  return executor.runScript('VACUUM; PRAGMA wal_checkpoint(TRUNCATE)');
}
