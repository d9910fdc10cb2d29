import type { Area } from '../domain/areas/Area';
import type { RowChange } from '../domain/RowChange';
import type { SqlExecutor } from '../platform/Database';
import { saveChanges, type Table } from './sql';

type AreaRow = Omit<Area, 'isDefault'> & { isDefault: number };

const AREA_TABLE: Table<Area> = {
  name: 'areas',
  keyColumn: 'id',
  toColumns: ({ id, name, colour, icon, sortIndex, isDefault, archivedAt }) => ({
    id,
    name,
    colour,
    icon,
    sortIndex,
    isDefault: Number(isDefault),
    archivedAt,
  }),
};

/** Returns active and archived areas in display order. */
export async function selectAreas(executor: SqlExecutor): Promise<Area[]> {
  const rows = await executor.selectRows<AreaRow>('SELECT * FROM areas ORDER BY sortIndex, id');
  return rows.map((row) => ({ ...row, isDefault: row.isDefault === 1 }));
}

export function saveAreaChanges(executor: SqlExecutor, changes: readonly RowChange<Area>[]): Promise<void> {
  return saveChanges(executor, AREA_TABLE, changes);
}
