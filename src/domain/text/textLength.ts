import { formatCount } from './formatCount';

export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

/** Returns the user-facing message for `text` above `maxLength` code points, otherwise null. */
export function getLengthError(text: string, maxLength: number): string | null {
  const excessCount = countCodePoints(text) - maxLength;
  if (excessCount <= 0) return null;
  return `That is ${formatCount(excessCount, 'character')} over the limit of ${maxLength.toLocaleString('en')}.`;
}
