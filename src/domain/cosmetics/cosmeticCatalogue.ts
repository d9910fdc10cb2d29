import * as v from 'valibot';
import { type Cosmetic, COSMETIC_KINDS, COSMETIC_SLOTS } from './Cosmetic';
import cosmeticRecords from './cosmetics.json';

const cosmeticSchema = v.object({
  id: v.string(),
  name: v.string(),
  kind: v.picklist(COSMETIC_KINDS),
  slot: v.picklist(COSMETIC_SLOTS),
  coinPrice: v.pipe(v.number(), v.integer(), v.minValue(1)),
  isPremium: v.boolean(),
});

/** In display order: within a slot, free items come first, by ascending price. */
export const COSMETICS: readonly Cosmetic[] = v.parse(v.array(cosmeticSchema), cosmeticRecords);

/** Throws a `RangeError` when `cosmeticId` is not in the catalogue. */
export function getCosmetic(cosmeticId: string): Cosmetic {
  const cosmetic = COSMETICS.find(({ id }) => id === cosmeticId);
  if (!cosmetic) {
    throw new RangeError(`cosmeticId must be in the catalogue, received "${cosmeticId}"`);
  }
  return cosmetic;
}
