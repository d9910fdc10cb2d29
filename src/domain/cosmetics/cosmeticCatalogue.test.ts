import { COSMETIC_SLOTS } from './Cosmetic';
import { COSMETICS, getCosmetic } from './cosmeticCatalogue';

const COINS_AT_FIRST_CHECKPOINT = 31;
const freeCosmetics = COSMETICS.filter(({ isPremium }) => !isPremium);

describe('COSMETICS', () => {
  it('has unique ids', () => {
    expect(new Set(COSMETICS.map(({ id }) => id)).size).toBe(COSMETICS.length);
  });

  it('is about two thirds free', () => {
    expect(freeCosmetics.length / COSMETICS.length).toBeCloseTo(2 / 3, 1);
  });

  it('has a free item that is affordable at the first checkpoint', () => {
    const lowestPrice = Math.min(...freeCosmetics.map(({ coinPrice }) => coinPrice));

    expect(lowestPrice).toBeLessThanOrEqual(COINS_AT_FIRST_CHECKPOINT);
  });

  it('has a free item in every slot', () => {
    expect(new Set(freeCosmetics.map(({ slot }) => slot))).toEqual(new Set(COSMETIC_SLOTS));
  });

  it('uses the theme kind for exactly the items in the theme slot', () => {
    expect(COSMETICS.filter(({ kind }) => kind === 'theme')).toEqual(
      COSMETICS.filter(({ slot }) => slot === 'theme'),
    );
  });
});

describe('getCosmetic', () => {
  it('returns the item with the given id', () => {
    expect(getCosmetic('hat-beanie')).toMatchObject({ name: 'Beanie', slot: 'hat' });
  });

  it('names an unknown id in its error', () => {
    expect(() => getCosmetic('hat-unknown')).toThrow('received "hat-unknown"');
  });
});
