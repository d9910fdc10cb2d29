import { normalizeSingleLine } from '../text/normalizeText';
import { getLengthError } from '../text/textLength';
import { MAX_AREA_NAME_LENGTH } from './Area';

/** Returns the user-facing message for an invalid `name`, otherwise null. */
export function getAreaNameError(name: string, otherNames: readonly string[]): string | null {
  const normalizedName = normalizeSingleLine(name);
  if (normalizedName === '') return 'Give the area a name.';
  const isDuplicate = otherNames.some(
    (otherName) => normalizeSingleLine(otherName).toLowerCase() === normalizedName.toLowerCase(),
  );
  if (isDuplicate) return 'You already have an area with this name.';
  return getLengthError(normalizedName, MAX_AREA_NAME_LENGTH);
}
