import type { OwnedCosmetic } from '../domain/cosmetics/Cosmetic';
import type { SqlExecutor } from '../platform/Database';
import { type Table, upsertRows } from './sql';

type OwnedCosmeticRow = Omit<OwnedCosmetic, 'equipped'> & { equipped: number };

const OWNED_COSMETIC_TABLE: Table<OwnedCosmetic> = {
  name: 'ownedCosmetics',
  keyColumn: 'cosmeticId',
  toColumns: ({ cosmeticId, acquiredAt, equipped }) => ({
    cosmeticId,
    acquiredAt,
    equipped: Number(equipped),
  }),
};

export async function selectOwnedCosmetics(executor: SqlExecutor): Promise<OwnedCosmetic[]> {
  const rows = await executor.selectRows<OwnedCosmeticRow>(
    'SELECT * FROM ownedCosmetics ORDER BY cosmeticId',
  );
  return rows.map((row) => ({ ...row, equipped: row.equipped === 1 }));
}

export function saveOwnedCosmetics(
  executor: SqlExecutor,
  cosmetics: readonly OwnedCosmetic[],
): Promise<void> {
  return upsertRows(executor, OWNED_COSMETIC_TABLE, cosmetics);
}
