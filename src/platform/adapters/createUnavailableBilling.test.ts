import { openURL } from 'expo-linking';
import { Platform } from 'react-native';
import { createUnavailableBilling } from './createUnavailableBilling';

jest.mock('expo-linking', () => ({ openURL: jest.fn() }));

const billing = createUnavailableBilling();

it.each(['getPlans', 'restore', 'getEntitlement'] as const)(
  'rejects %s as unavailable',
  async (methodName) => {
    await expect(billing[methodName]()).rejects.toThrow('Store unavailable');
  },
);

it('fails every purchase', async () => {
  expect(await billing.purchase('yearly')).toEqual({ status: 'failed' });
});

it("opens the subscription page of the platform's store", async () => {
  await billing.openManagement();

  expect(openURL).toHaveBeenCalledWith(
    Platform.select({
      ios: 'https://apps.apple.com/account/subscriptions',
      android: 'https://play.google.com/store/account/subscriptions',
    }),
  );
});
