import { setTimeZone } from '../../../tests/helpers/setTimeZone';
import { calculateImportQuota, getQuotaMonthKey } from './importQuota';

it('never leaves fewer than 0 imports', () => {
  expect(calculateImportQuota(9, new Date('2027-05-11T09:00')).remainingCount).toBe(0);
});

it.each([
  ['2027-01-31T23:59', '2027-02-01'],
  ['2027-12-01T00:00', '2028-01-01'],
])('at %s resets on %s', (now, resetDate) => {
  expect(calculateImportQuota(0, new Date(now)).resetDate).toBe(resetDate);
});

it('starts the month at local midnight', () => {
  setTimeZone('Asia/Tokyo');

  expect(getQuotaMonthKey(new Date('2027-05-31T15:00Z'))).toBe('2027-06');
});
