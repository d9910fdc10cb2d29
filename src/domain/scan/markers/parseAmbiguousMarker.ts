import type { TextMarker } from './parseMarker';

export interface AmbiguousMarker {
  marker: TextMarker;
  /** The text after the marker. */
  text: string;
}

/** What recognizers return for a drawn mark. Each can also begin a title: "D batteries", "3-day pass". */
const AMBIGUOUS_PATTERNS: readonly (readonly [TextMarker, RegExp])[] = [
  ['done', /^[xv]( |$)/iu],
  ['box', /^([0OoDQUMB&¥®©@Øø]|[LCO0(|][JI1l]|[CO0][O0]|\[\S{1,2}\]?)( |$)/u],
  ['box', /^\[(?!.*\])/u],
  ['number', /^(\d{1,2} ?[-–:,](?! ?\d) ?|[a-z]\. (?!\d))/u],
  ['bullet', /^([-–—]+ ?|[.>»«+°~=_|]+(?!\d) ?)/u],
];

/** Returns the reading of `text` in which its prefix is a marker. The rest of the page decides whether it is. */
export function parseAmbiguousMarker(text: string): AmbiguousMarker | null {
  const match = AMBIGUOUS_PATTERNS.find(([, pattern]) => pattern.test(text));
  if (!match) return null;
  const [marker, pattern] = match;
  return { marker, text: text.replace(pattern, '') };
}
