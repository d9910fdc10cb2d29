import * as v from 'valibot';
import { isClockTime } from './clockTime';
import { isIsoDate } from './isoDate';

export const IsoDateSchema = v.pipe(v.string(), v.check(isIsoDate, 'Expected a date as YYYY-MM-DD'));

export const ClockTimeSchema = v.pipe(v.string(), v.check(isClockTime, 'Expected a time as HH:mm'));

/** Accepts any ISO 8601 timestamp and outputs the UTC form, which compares correctly as a string. */
export const IsoInstantSchema = v.pipe(
  v.string(),
  v.isoTimestamp('Expected an ISO 8601 timestamp'),
  v.toDate('Expected an ISO 8601 timestamp'),
  v.transform((instant) => instant.toISOString()),
);
