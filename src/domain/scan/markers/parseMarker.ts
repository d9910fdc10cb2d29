export type TextMarker = 'done' | 'box' | 'number' | 'bullet';

interface ParsedText {
  marker: TextMarker | null;
  listNumber?: number;
  text: string;
}

/** Prefixes that are markers on any page, in order of precedence. */
const MARKER_PATTERNS: readonly (readonly [TextMarker, RegExp])[] = [
  ['done', /^([☑☒⊠✓✔✅✗✘✕✖❌❎√🗸🗹]\uFE0F?|×(?! ?\d)|\[ ?[xv×✓✔√/] ?\]|\( ?[x×✓✔√] ?\)|x[\]|](?= |$))/iu],
  ['box', /^([☐□▢◻◽⬜❏❐❑❒○◯〇⚪]\uFE0F?|[[(][ _]*[\])])/u],
  // A box read as one square bracket and another character: "[J", "[_", "L]".
  ['box', /^(\[[^\s\]]?[|)J]?|[^\s[]?_?\])(?= |$)(?![^[]*\])/u],
  ['number', /^(\d{1,3} ?[.)](?!\d)\)?|\(\d{1,2}\)|\(?[a-z]\)|[①-⑳])/u],
  ['bullet', /^([-=]+>|[-‐–—−](?![\d>])|[•·∙●◦▪■◆◇‣⁃*★☆✦→⇒➔➜➢➤►▶↳]|[>»+.](?= |$))/u],
];

const TRAILING_TICK = /([☑✓✔✅]\uFE0F?|\[x\])$/iu;
const LIST_NUMBER = /^\(?(\d+) ?[.)]/u;

/** Allows for "1. - [x] Title". */
const MAX_MARKER_COUNT = 3;

/** Removes the unambiguous markers from `rowText`, which must be trimmed, and reports the most specific one. */
export function parseMarker(rowText: string): ParsedText {
  const markers = new Set<TextMarker>(TRAILING_TICK.test(rowText) ? ['done'] : []);
  let text = rowText.replace(TRAILING_TICK, '').trimEnd();
  for (let markerCount = 0; markerCount < MAX_MARKER_COUNT; markerCount++) {
    const match = MARKER_PATTERNS.find(([, pattern]) => pattern.test(text));
    if (!match) break;
    const [marker, pattern] = match;
    markers.add(marker);
    text = text.replace(pattern, '').trimStart();
  }
  const specificMarker = MARKER_PATTERNS.find(([marker]) => markers.has(marker))?.[0] ?? null;
  const numberMatch = markers.has('number') ? LIST_NUMBER.exec(rowText) : null;
  return { marker: specificMarker, listNumber: numberMatch ? Number(numberMatch[1]) : undefined, text };
}
