import { casual } from 'chrono-node/en';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';

/** chrono calculates in wall-clock time, so this reference is in a month without a daylight-saving change. */
export const CLOCK_REFERENCE = new Date('2025-01-01T00:00');

/** Returns the minutes in a duration such as "half an hour" or "2 days", or null if it is not one. */
export function parseDurationMin(duration: string): number | null {
  const end = casual.parseDate(`in ${duration}`, CLOCK_REFERENCE);
  return end && differenceInMinutes(end, CLOCK_REFERENCE);
}
