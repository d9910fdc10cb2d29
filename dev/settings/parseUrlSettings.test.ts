import { parseUrlSettings } from './parseUrlSettings';

const SYSTEM_TIME = new Date('2027-05-11T08:00:00Z');

it('returns only the settings in the query', () => {
  expect(parseUrlSettings('?billing=active', SYSTEM_TIME)).toStrictEqual({ billing: 'active' });
});

it('converts now to an offset from the system time', () => {
  expect(parseUrlSettings('?now=2027-05-11T09:00', SYSTEM_TIME)).toEqual({ clockOffsetMs: 3_600_000 });
});

it('requests sample data with the given taskCount', () => {
  expect(parseUrlSettings('?sample=1&taskCount=500', SYSTEM_TIME)).toEqual({
    sampleDataRequest: { taskCount: 500 },
  });
});

it('requests sample data with the given overdueCount', () => {
  expect(parseUrlSettings('?overdueCount=1000', SYSTEM_TIME)).toEqual({
    sampleDataRequest: { overdueCount: 1000 },
  });
});

it.each([
  ['billing', 'pro'],
  ['now', 'tomorrow'],
  ['taskCount', '-1'],
  ['biling', 'active'],
])('names the parameter when rejecting %s=%s', (name, value) => {
  expect(() => parseUrlSettings(`?${name}=${value}`, SYSTEM_TIME)).toThrow(`at ${name}`);
});
