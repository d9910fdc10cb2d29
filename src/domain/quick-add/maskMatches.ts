import type { QuickAddMatch } from './QuickAddResult';

/** A Unicode noncharacter, which typed text does not contain. */
export const MASK = '\uFFFF';

/** Replaces each character of `matches` with `MASK`, so that all indexes stay valid. */
export function maskMatches(text: string, matches: readonly QuickAddMatch[]): string {
  return matches.reduce(
    (maskedText, { start, end }) =>
      maskedText.slice(0, start) + MASK.repeat(end - start) + maskedText.slice(end),
    text,
  );
}
