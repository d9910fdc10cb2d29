/** A misread character changes at most two bits, and none if both characters occur elsewhere in the title. */
const MAX_DIFFERENT_BIT_COUNT = 4;
const MASK_BIT_COUNT = 31;

/** Returns a bit set of the characters in `text`. Characters may share a bit. */
export function createCharacterMask(text: string): number {
  let mask = 0;
  for (let index = 0; index < text.length; index += 1) mask |= 1 << (text.charCodeAt(index) % MASK_BIT_COUNT);
  return mask;
}

/** Rejects most unrelated titles in constant time, before any edit distance is computed. */
export function areMasksSimilar(firstMask: number, secondMask: number): boolean {
  let differentBits = firstMask ^ secondMask;
  // Each iteration clears the lowest set bit.
  for (let count = 0; count < MAX_DIFFERENT_BIT_COUNT; count += 1) differentBits &= differentBits - 1;
  return differentBits === 0;
}
