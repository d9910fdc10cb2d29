import { createStore } from 'zustand';
import { FakeBilling } from './FakeBilling';
import { DEFAULT_DEV_SETTINGS, type DevSettings } from './settings/DevSettings';

function createBilling(overrides: Partial<DevSettings> = {}) {
  const settings = createStore(() => ({ ...DEFAULT_DEV_SETTINGS, ...overrides }));
  return new FakeBilling(settings, { getNow: () => new Date('2027-05-11T09:00:00Z') }, jest.fn());
}

it('grants Pro for the period of the purchased plan', async () => {
  const billing = createBilling();

  await billing.purchase('yearly');

  expect(await billing.getEntitlement()).toEqual({ isPro: true, expiresAt: '2028-05-11T09:00:00.000Z' });
});

it.each(['pending', 'cancelled'] as const)('grants nothing for a %s purchase', async (purchase) => {
  const billing = createBilling({ purchase });

  await billing.purchase('monthly');

  expect(await billing.getEntitlement()).toEqual({ isPro: false, expiresAt: null });
});

it('reports an expired subscription with a past expiry', async () => {
  expect(await createBilling({ billing: 'expired' }).restore()).toEqual({
    isPro: false,
    expiresAt: '2027-05-10T09:00:00.000Z',
  });
});

it('resolves a purchase as failed while the store is failing', async () => {
  expect(await createBilling({ billing: 'failing' }).purchase('monthly')).toEqual({ status: 'failed' });
});

it('rejects a query while the store is failing', async () => {
  await expect(createBilling({ billing: 'failing' }).getPlans()).rejects.toThrow('billing=failing');
});
