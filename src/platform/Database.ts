export type SqlValue = string | number | null;

/** Runs statements immediately, without queueing. The only type that repositories accept. */
export interface SqlExecutor {
  /** Runs one or more statements that take no parameters. */
  runScript(sql: string): Promise<void>;
  runStatement(sql: string, parameters?: readonly SqlValue[]): Promise<void>;
  selectRows<Row>(sql: string, parameters?: readonly SqlValue[]): Promise<Row[]>;
}

export interface SqlConnection extends SqlExecutor {
  close(): Promise<void>;
}

export type SqlOperation<Result> = (executor: SqlExecutor) => Promise<Result>;

/** One connection whose operations run one at a time, in call order. */
export interface Database {
  /** Runs `operation` outside a transaction: reads, PRAGMAs and VACUUM. */
  runQuery<Result>(operation: SqlOperation<Result>): Promise<Result>;
  /** Commits when `operation` resolves and rolls back when it rejects. */
  runTransaction<Result>(operation: SqlOperation<Result>): Promise<Result>;
  close(): Promise<void>;
}
