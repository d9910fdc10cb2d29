const WORD = /\p{L}[\p{L}\p{M}]/u;
const LOWER_CASE_START = /^\(?\p{Ll}/u;
const WEEKDAY =
  /\b(mon|tues?|wed(nes|s)?|thu(rs?)?|fri|satur|sat|sun)(day)?\b|\b(today|tomorrow|tonight)\b/giu;
const MONTH =
  /\b(jan(uary)?|feb(ruary)?|mar(ch)?|apr(il)?|may|june?|july?|aug(ust)?|sep(t|tember)?|oct(ober)?|nov(ember)?|dec(ember)?)\b/giu;
const NUMERIC_DATE =
  /\b\d{1,4}([-./])\d{1,2}\1\d{1,4}\b|\b\d{1,2}\/\d{1,2}\b|\b(the )?\d{1,2}(st|nd|rd|th)( of)?\b/giu;

/** Returns whether `text` has two consecutive letters. */
export function hasWord(text: string): boolean {
  return WORD.test(text);
}

export function startsWithLowerCase(text: string): boolean {
  return LOWER_CASE_START.test(text);
}

/** Removes numeric dates and English weekday and month names. */
export function removeDates(text: string): string {
  return text.replace(NUMERIC_DATE, '').replace(WEEKDAY, '').replace(MONTH, '');
}

/** Returns whether `text` is a date and nothing else, such as "Friday 3 May". */
export function isDate(text: string): boolean {
  const remainder = removeDates(text);
  return remainder !== text && !hasWord(remainder);
}
