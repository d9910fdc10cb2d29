import { createTestContext } from '../../../tests/helpers/createTestContext';
import { purchasePlan, restorePurchases } from './storeRequests';

it.each(['pending', 'cancelled'] as const)('a %s purchase does not grant Pro', async (purchase) => {
  const context = await createTestContext();
  context.storeAccount.setState({ purchase });

  expect(await purchasePlan(context, 'monthly')).toBe(purchase);
  expect(context.session.getState().isPro).toBe(false);
});

it('a purchase that rejects resolves as failed', async () => {
  const context = await createTestContext();
  jest.spyOn(context.billing, 'purchase').mockRejectedValue(new Error('Connection closed'));

  expect(await purchasePlan(context, 'monthly')).toBe('failed');
});

it('a purchase grants Pro even when the entitlement cannot be cached', async () => {
  const context = await createTestContext();
  jest.spyOn(context.keyValueStore, 'setItem').mockRejectedValue(new Error('Disk full'));

  await purchasePlan(context, 'monthly');

  expect(context.session.getState().isPro).toBe(true);
});

it('restoring an expired subscription finds nothing', async () => {
  const context = await createTestContext();
  context.storeAccount.setState({ billing: 'expired' });

  expect(await restorePurchases(context)).toBe('notFound');
});

it('a failed restore keeps the cached subscription', async () => {
  const context = await createTestContext();
  await purchasePlan(context, 'monthly');
  context.storeAccount.setState({ billing: 'failing' });

  expect(await restorePurchases(context)).toBe('failed');
  expect(context.session.getState().isPro).toBe(true);
});
