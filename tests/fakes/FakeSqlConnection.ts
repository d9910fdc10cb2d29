import type { SqlConnection, SqlValue } from '../../src/platform/Database';
import { openNodeSqlConnection } from './openNodeSqlConnection';

/** Real in-memory SQLite that can fail on demand and keeps its rows across a relaunch. */
export class FakeSqlConnection implements SqlConnection {
  /** A statement for which this returns true rejects without running. */
  shouldFail: (sql: string) => boolean = () => false;

  private readonly connection = openNodeSqlConnection();

  /** Makes every later transaction fail at its commit. */
  failWrites() {
    this.shouldFail = (sql) => sql === 'COMMIT';
  }

  stopFailing() {
    this.shouldFail = () => false;
  }

  async runScript(sql: string) {
    this.throwIfFailing(sql);
    return this.connection.runScript(sql);
  }

  async runStatement(sql: string, parameters?: readonly SqlValue[]) {
    this.throwIfFailing(sql);
    return this.connection.runStatement(sql, parameters);
  }

  async selectRows<Row>(sql: string, parameters?: readonly SqlValue[]) {
    this.throwIfFailing(sql);
    return this.connection.selectRows<Row>(sql, parameters);
  }

  close() {
    return Promise.resolve();
  }

  private throwIfFailing(sql: string) {
    if (this.shouldFail(sql)) throw new Error('disk I/O error');
  }
}
