/** An insert (`before` is null), a delete (`after` is null) or an update of one stored row. */
export interface RowChange<Row> {
  before: Row | null;
  after: Row | null;
}

export function createInsertChange<Row>(row: Row): RowChange<Row> {
  return { before: null, after: row };
}

export function createDeleteChange<Row>(row: Row): RowChange<Row> {
  return { before: row, after: null };
}

export function createUpdateChange<Row>(row: Row, fields: Partial<Row>): RowChange<Row> {
  return { before: row, after: { ...row, ...fields } };
}

export function invertChange<Row>({ before, after }: RowChange<Row>): RowChange<Row> {
  return { before: after, after: before };
}

export function getSavedRows<Row>(changes: readonly RowChange<Row>[]): Row[] {
  return changes.flatMap(({ after }) => (after ? [after] : []));
}

export function getDeletedIds(changes: readonly RowChange<{ id: string }>[]): string[] {
  return changes.flatMap(({ before, after }) => (before && !after ? [before.id] : []));
}
