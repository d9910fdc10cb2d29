import type { SqlConnection, SqlValue } from '../../src/platform/Database';
import { openNodeSqlConnection } from './openNodeSqlConnection';

/** Real in-memory SQLite that can fail on demand and keeps its rows across a relaunch. */
export class FakeSqlConnection implements SqlConnection {
  /** A statement for which this returns true rejects without running. */
  shouldFail: (sql: string) => boolean = () => false;

  private readonly connection = openNodeSqlConnection();
  private pauseEnd = Promise.resolve();

  /** Holds every later statement until the returned function is called. */
  pauseStatements() {
    let resumeStatements = () => {};
    this.pauseEnd = new Promise((resolve) => {
      resumeStatements = resolve;
    });
    return resumeStatements;
  }

  /** Makes every later transaction fail at its commit. */
  failWrites() {
    this.shouldFail = (sql) => sql === 'COMMIT';
  }

  stopFailing() {
    this.shouldFail = () => false;
  }

  async runScript(sql: string) {
    await this.applyFaults(sql);
    return this.connection.runScript(sql);
  }

  async runStatement(sql: string, parameters?: readonly SqlValue[]) {
    await this.applyFaults(sql);
    return this.connection.runStatement(sql, parameters);
  }

  async selectRows<Row>(sql: string, parameters?: readonly SqlValue[]) {
    await this.applyFaults(sql);
    return this.connection.selectRows<Row>(sql, parameters);
  }

  close() {
    return Promise.resolve();
  }

  private async applyFaults(sql: string) {
    await this.pauseEnd;
    if (this.shouldFail(sql)) throw new Error('disk I/O error');
  }
}
