import { getSubscriptionStatus } from './getSubscriptionStatus';

const ENTITLEMENT = {
  isPro: true,
  expiresAt: new Date('2027-05-11T09:00').toISOString(),
  lastCheckedAt: new Date('2027-04-11T09:00').toISOString(),
};

it.each([
  ['2027-05-11T09:00:00.000', { kind: 'active', endDate: '2027-05-11' }],
  ['2027-05-11T09:00:00.001', { kind: 'grace', endDate: '2027-05-14' }],
  ['2027-05-14T09:00:00.000', { kind: 'grace', endDate: '2027-05-14' }],
  ['2027-05-14T09:00:00.001', { kind: 'lapsed', endDate: '2027-05-11' }],
])('at %s, a cached subscription that expires on 05-11 at 09:00 is %j', (now, expectedStatus) => {
  expect(getSubscriptionStatus(ENTITLEMENT, new Date(now))).toEqual(expectedStatus);
});

it('is free without an entitlement', () => {
  expect(getSubscriptionStatus(null, new Date('2027-05-11T09:00'))).toEqual({ kind: 'free' });
});

it('is active without an end date when the store reports no expiry', () => {
  const status = getSubscriptionStatus({ ...ENTITLEMENT, expiresAt: null }, new Date('2030-01-01T09:00'));

  expect(status).toEqual({ kind: 'active', endDate: null });
});

it('is lapsed without a grace period when the store reports the end', () => {
  const status = getSubscriptionStatus({ ...ENTITLEMENT, isPro: false }, new Date('2027-05-12T09:00'));

  expect(status).toEqual({ kind: 'lapsed', endDate: '2027-05-11' });
});

it('is free when the store revokes a subscription before its expiry', () => {
  const status = getSubscriptionStatus({ ...ENTITLEMENT, isPro: false }, new Date('2027-05-01T09:00'));

  expect(status).toEqual({ kind: 'free' });
});
