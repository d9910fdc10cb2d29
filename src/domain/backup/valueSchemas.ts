import * as v from 'valibot';
import { normalizeSingleLine } from '../text/normalizeText';
import { countCodePoints } from '../text/textLength';

export const IdSchema = v.pipe(v.string(), v.regex(/^[\w-]{1,64}$/));

export const IntegerSchema = v.pipe(v.number(), v.safeInteger());

export const CountSchema = createRangeSchema(0);

export const SingleLineSchema = v.pipe(v.string(), v.transform(normalizeSingleLine));

/** Accepts the integers from `min` to `max`, both inclusive. */
export function createRangeSchema(min: number, max = Number.MAX_SAFE_INTEGER): v.GenericSchema<number> {
  return v.pipe(IntegerSchema, v.minValue(min), v.maxValue(max));
}

/** Counts code points only when the UTF-16 length, one or two units for each, leaves the answer open. */
export function isWithinLength(text: string, maxLength: number): boolean {
  return text.length <= maxLength || (text.length <= 2 * maxLength && countCodePoints(text) <= maxLength);
}
