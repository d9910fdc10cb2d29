import { createTestContext, type TestContext } from '../../../tests/helpers/createTestContext';
import { setProgress, setSubscription } from '../../../tests/helpers/rewards';
import { buyCosmetic, equipCosmetic, unequipSlot } from './cosmeticWrites';
import { getEquippedCosmetics } from './getEquippedCosmetics';
import { getWardrobe } from './getWardrobe';

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext();
  await setProgress(context, { coins: 300 });
});

describe('buyCosmetic', () => {
  it('accepts a balance that equals the price', async () => {
    await setProgress(context, { coins: 30 });

    await buyCosmetic(context, 'hat-beanie');

    expect(await getWardrobe(context)).toMatchObject({
      coins: 0,
      ownedCosmetics: [{ cosmeticId: 'hat-beanie' }],
    });
  });

  it('equips the item in place of the one in its slot', async () => {
    await buyCosmetic(context, 'scarf-berry');
    await buyCosmetic(context, 'hat-ranger');

    await buyCosmetic(context, 'hat-beanie');

    expect(await getEquippedCosmetics(context)).toEqual({ hat: 'hat-beanie', scarf: 'scarf-berry' });
  });

  it('charges once when it is repeated', async () => {
    await Promise.all([buyCosmetic(context, 'hat-beanie'), buyCosmetic(context, 'hat-beanie')]);

    expect((await getWardrobe(context)).coins).toBe(270);
  });

  it('refuses an unaffordable item and names the missing coins', async () => {
    await setProgress(context, { coins: 29 });

    await expect(buyCosmetic(context, 'hat-beanie')).rejects.toThrow('You need 1 more coin for Beanie.');
  });

  it('does not spend the same coins on two concurrent purchases', async () => {
    await setProgress(context, { coins: 45 });

    await Promise.allSettled([buyCosmetic(context, 'hat-beanie'), buyCosmetic(context, 'hat-ranger')]);

    expect(await getWardrobe(context)).toMatchObject({
      coins: 15,
      ownedCosmetics: [{ cosmeticId: 'hat-beanie' }],
    });
  });

  it('refuses a premium item without Pro', async () => {
    await expect(buyCosmetic(context, 'hat-crown')).rejects.toThrow('Crown needs Inktrail Pro.');
  });

  it('keeps the coins when the item cannot be saved', async () => {
    context.sqlConnection.shouldFail = (sql) => sql.includes('INTO ownedCosmetics');

    await expect(buyCosmetic(context, 'hat-beanie')).rejects.toThrow('disk I/O error');

    expect(await getWardrobe(context)).toMatchObject({ coins: 300, ownedCosmetics: [] });
  });
});

describe('equipCosmetic', () => {
  it('unequips the other item of the slot', async () => {
    await buyCosmetic(context, 'hat-beanie');
    await buyCosmetic(context, 'hat-ranger');

    await equipCosmetic(context, 'hat-beanie');

    expect((await getWardrobe(context)).ownedCosmetics).toMatchObject([
      { cosmeticId: 'hat-beanie', equipped: true },
      { cosmeticId: 'hat-ranger', equipped: false },
    ]);
  });

  it('refuses an item that is not owned', async () => {
    await expect(equipCosmetic(context, 'hat-beanie')).rejects.toThrow('You don’t own Beanie yet.');
  });
});

describe('unequipSlot', () => {
  it('unequips only the item of that slot', async () => {
    await buyCosmetic(context, 'hat-beanie');
    await buyCosmetic(context, 'scarf-berry');

    await unequipSlot(context, 'hat');

    expect((await getWardrobe(context)).ownedCosmetics).toMatchObject([
      { cosmeticId: 'hat-beanie', equipped: false },
      { cosmeticId: 'scarf-berry', equipped: true },
    ]);
  });
});

describe('after a lapse', () => {
  beforeEach(async () => {
    await setSubscription(context, 'active');
    await buyCosmetic(context, 'hat-crown');
    await buyCosmetic(context, 'scarf-berry');
    await setSubscription(context, 'expired');
  });

  it('leaves only the free items equipped', async () => {
    expect(await getEquippedCosmetics(context)).toEqual({ scarf: 'scarf-berry' });
  });

  it('refuses to equip an owned premium item', async () => {
    await expect(equipCosmetic(context, 'hat-crown')).rejects.toThrow('Crown needs Inktrail Pro.');
  });

  it('equips the premium item again after a renewal', async () => {
    await setSubscription(context, 'active');

    await equipCosmetic(context, 'hat-crown');

    expect((await getEquippedCosmetics(context)).hat).toBe('hat-crown');
  });
});
