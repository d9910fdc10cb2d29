import {
  createTestContext,
  launchTestContext,
  type TestContext,
} from '../../../tests/helpers/createTestContext';
import type { StoreEntitlement } from '../../domain/subscription/Entitlement';
import { saveOwnedCosmetics, selectOwnedCosmetics } from '../../repositories/ownedCosmeticRepository';
import { refreshEntitlement } from './entitlement';
import { purchasePlan } from './storeRequests';

const FREE_ANSWER = { isPro: false, expiresAt: null };

/** The cached subscription expires on 2027-06-11 at 09:00. */
async function createSubscriberContext() {
  const context = await createTestContext({ now: '2027-05-11T09:00' });
  await purchasePlan(context, 'monthly');
  return context;
}

/** Holds the next `getEntitlement` call until the returned function answers it. */
function deferStoreAnswer({ billing }: TestContext) {
  let sendAnswer: (answer: StoreEntitlement) => void = () => undefined;
  const answer = new Promise<StoreEntitlement>((resolve) => {
    sendAnswer = resolve;
  });
  jest.spyOn(billing, 'getEntitlement').mockReturnValueOnce(answer);
  return sendAnswer;
}

describe('without a store answer', () => {
  it.each([
    ['2027-06-14T09:00:00.000', true],
    ['2027-06-14T09:00:00.001', false],
  ])('a launch at %s, around expiresAt + 3 days, has isPro %s', async (now, expectedIsPro) => {
    const context = await createSubscriberContext();
    context.storeAccount.setState({ billing: 'failing' });
    context.clock.setNow(now);

    const relaunchedContext = await launchTestContext(context);

    expect(relaunchedContext.session.getState().isPro).toBe(expectedIsPro);
  });

  it('launch finishes with the cached entitlement while the store request is pending', async () => {
    const context = await createSubscriberContext();
    deferStoreAnswer(context);

    const relaunchedContext = await launchTestContext(context);

    expect(relaunchedContext.session.getState().isPro).toBe(true);
  });

  it('the grace period ends while the store request is pending', async () => {
    const context = await createSubscriberContext();
    deferStoreAnswer(context);
    context.clock.setNow('2027-06-15T09:00');

    void refreshEntitlement(context);

    expect(context.session.getState().isPro).toBe(false);
  });

  it.each(['{"isPro":tr', '{"isPro":true}', '{"isPro":true,"expiresAt":"soon","lastCheckedAt":"now"}'])(
    'the corrupt cached entitlement %s launches as free',
    async (storedText) => {
      const context = await createTestContext();
      context.storeAccount.setState({ billing: 'failing' });
      await context.keyValueStore.setItem('entitlement', storedText);

      const relaunchedContext = await launchTestContext(context);

      expect(relaunchedContext.session.getState()).toMatchObject({ isPro: false, entitlement: null });
    },
  );
});

describe('a store answer', () => {
  it('ends Pro at once, without a grace period', async () => {
    const context = await createSubscriberContext();
    context.storeAccount.setState({ billing: 'expired' });

    await refreshEntitlement(context);

    expect(context.session.getState().isPro).toBe(false);
  });

  it('replaces the cache that the next offline launch reads', async () => {
    const context = await createSubscriberContext();
    context.storeAccount.setState({ billing: 'expired' });
    await refreshEntitlement(context);
    context.storeAccount.setState({ billing: 'failing' });

    const relaunchedContext = await launchTestContext(context);

    expect(relaunchedContext.session.getState().isPro).toBe(false);
  });

  it('does not revoke a purchase that finished while it was pending', async () => {
    const context = await createTestContext();
    const sendAnswer = deferStoreAnswer(context);
    const refresh = refreshEntitlement(context);
    await purchasePlan(context, 'monthly');

    sendAnswer(FREE_ANSWER);
    await refresh;

    expect(context.session.getState().isPro).toBe(true);
  });

  it('grants Pro after an overlapping earlier request answered free', async () => {
    const context = await createTestContext();
    const earlierRefresh = refreshEntitlement(context);
    const sendAnswer = deferStoreAnswer(context);
    const laterRefresh = refreshEntitlement(context);
    await earlierRefresh;

    sendAnswer({ isPro: true, expiresAt: null });
    await laterRefresh;

    expect(context.session.getState().isPro).toBe(true);
  });

  it('that ends Pro unequips a premium cosmetic and keeps it owned', async () => {
    const context = await createSubscriberContext();
    const crown = { cosmeticId: 'hat-crown', acquiredAt: '2027-05-11T09:00:00.000Z', equipped: true };
    await context.database.runTransaction((executor) => saveOwnedCosmetics(executor, [crown]));
    context.storeAccount.setState({ billing: 'expired' });

    await refreshEntitlement(context);

    expect(await context.database.runQuery(selectOwnedCosmetics)).toEqual([{ ...crown, equipped: false }]);
  });
});
