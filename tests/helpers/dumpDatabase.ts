import type { ServiceContext } from '../../src/services/ServiceContext';

/** Returns the raw rows of every table, by table name. */
export function dumpDatabase({ database }: ServiceContext) {
  return database.runQuery(async (executor) => {
    const tables = await executor.selectRows<{ name: string }>(
      "SELECT name FROM sqlite_schema WHERE type = 'table'",
    );
    const entries = [];
    for (const { name } of tables)
      entries.push([name, await executor.selectRows(`SELECT * FROM ${name} ORDER BY 1`)]);
    return Object.fromEntries(entries);
  });
}
