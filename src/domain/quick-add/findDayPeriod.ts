import type { QuickAddMatch } from './QuickAddResult';

/** `night` is the `pm` half of a date together with the hours after its midnight. */
export type DayPeriod = 'am' | 'pm' | 'night';

const NIGHT_WORD = /\b(?:night|nightly|tonight|tonite|midnight)\b/i;
const AM_WORD = /\b(?:morning|breakfast|wake|sunrise)\b/i;
const PM_WORD = /\b(?:afternoon|evening|night|tonight|dinner|supper|drinks|pub)\b/i;

/** Returns the part of the day that the recognized phrases name, or else the one that the title suggests. */
export function findDayPeriod(text: string, matches: readonly QuickAddMatch[]): DayPeriod | undefined {
  const matchedText = matches
    .filter(({ field }) => field !== 'area')
    .map(({ start, end }) => text.slice(start, end))
    .join(' ');
  return NIGHT_WORD.test(matchedText) ? 'night' : (findMeridiem(matchedText) ?? findMeridiem(text));
}

function findMeridiem(text: string): DayPeriod | undefined {
  if (AM_WORD.test(text)) return 'am';
  return PM_WORD.test(text) ? 'pm' : undefined;
}
