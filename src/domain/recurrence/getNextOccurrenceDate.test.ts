import { setTimeZone } from '../../../tests/helpers/setTimeZone';
import { getNextOccurrenceDate } from './getNextOccurrenceDate';
import type { RepeatUnit, Weekday } from './RepeatRule';

function buildRule(unit: RepeatUnit, interval = 1, weekdays: Weekday[] = []) {
  return { unit, interval, weekdays };
}

it('returns the anchor date when the earliest date is before it', () => {
  expect(getNextOccurrenceDate(buildRule('day'), '2027-05-11', '2027-01-01')).toBe('2027-05-11');
});

describe('a daily rule', () => {
  it('returns the earliest date when it is on the schedule', () => {
    expect(getNextOccurrenceDate(buildRule('day', 3), '2027-05-11', '2027-05-17')).toBe('2027-05-17');
  });

  it('counts its interval from the anchor date', () => {
    expect(getNextOccurrenceDate(buildRule('day', 3), '2027-05-11', '2027-05-18')).toBe('2027-05-20');
  });
});

describe('a weekly rule', () => {
  it('uses the weekday of a century-old anchor when no weekday is chosen', () => {
    expect(getNextOccurrenceDate(buildRule('week'), '1900-01-01', '2027-05-11')).toBe('2027-05-17');
  });

  it('returns the nearest chosen weekday', () => {
    expect(getNextOccurrenceDate(buildRule('week', 1, [2, 4]), '2027-05-11', '2027-05-12')).toBe(
      '2027-05-13',
    );
  });

  it('skips a chosen weekday that is before the anchor date', () => {
    expect(getNextOccurrenceDate(buildRule('week', 2, [1]), '2027-05-11', '2027-05-01')).toBe('2027-05-24');
  });

  it('counts Sunday as the last day of the anchor week', () => {
    expect(getNextOccurrenceDate(buildRule('week', 2, [0, 2]), '2027-05-11', '2027-05-12')).toBe(
      '2027-05-16',
    );
  });

  it('skips the weeks between intervals', () => {
    expect(getNextOccurrenceDate(buildRule('week', 2, [2, 4]), '2027-05-11', '2027-05-14')).toBe(
      '2027-05-25',
    );
  });
});

describe('a monthly rule', () => {
  it.each([
    ['2027-02-01', '2027-02-28'],
    ['2027-03-01', '2027-03-31'],
    ['2027-04-01', '2027-04-30'],
    ['2028-02-01', '2028-02-29'],
  ])('anchored on 31 January continues from %s on %s', (earliestDate, expected) => {
    expect(getNextOccurrenceDate(buildRule('month'), '2027-01-31', earliestDate)).toBe(expected);
  });

  it('moves a whole interval when the anchor day has passed', () => {
    expect(getNextOccurrenceDate(buildRule('month', 3), '2027-01-15', '2027-04-16')).toBe('2027-07-15');
  });
});

describe('a yearly rule anchored on 29 February', () => {
  it('uses 28 February in a common year', () => {
    expect(getNextOccurrenceDate(buildRule('year'), '2028-02-29', '2028-03-01')).toBe('2029-02-28');
  });

  it('returns to 29 February in a leap year', () => {
    expect(getNextOccurrenceDate(buildRule('year'), '2028-02-29', '2031-03-01')).toBe('2032-02-29');
  });
});

it.each([
  ['America/New_York', '2027-03-13', '2027-03-15'],
  ['America/New_York', '2027-11-06', '2027-11-08'],
  ['America/Santiago', '2027-09-03', '2027-09-05'],
  ['America/Santiago', '2027-09-05', '2027-09-07'],
])(
  'keeps a two-day interval across a daylight-saving change in %s from %s',
  (timeZone, anchorDate, expected) => {
    setTimeZone(timeZone);

    expect(getNextOccurrenceDate(buildRule('day', 2), anchorDate, expected)).toBe(expected);
  },
);
