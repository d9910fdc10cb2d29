import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import type { IsoDate } from './isoDate';

/** A 24-hour wall-clock time without a time zone: `HH:mm`. Compares correctly as a string. */
export type ClockTime = string;

export function isClockTime(text: string): boolean {
  return /^([01]\d|2[0-3]):[0-5]\d$/.test(text);
}

export function createClockTime(hour: number, minute: number): ClockTime {
  return `${String(hour).padStart(2, '0')}:${String(minute).padStart(2, '0')}`;
}

export function parseClockTime(time: ClockTime): { hour: number; minute: number } {
  return { hour: Number(time.slice(0, 2)), minute: Number(time.slice(3)) };
}

/** Returns the local wall-clock time of `instant`. */
export function toClockTime(instant: Date): ClockTime {
  return lightFormat(instant, 'HH:mm');
}

/**
 * Returns the instant of `date` at `time` in the current time zone. A time that daylight saving
 * skips moves forward by the gap; a time that it repeats is the first of the two.
 */
export function toLocalInstant(date: IsoDate, time: ClockTime): Date {
  return parseISO(`${date}T${time}`);
}
