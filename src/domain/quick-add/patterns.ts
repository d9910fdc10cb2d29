export const FULL_WEEKDAY = '(?:mon|tues|wednes|thurs|fri|satur|sun)day';
export const WEEKDAY = `(?:${FULL_WEEKDAY}|mon|tues?|weds?|thu(?:rs?)?|fri|sat|sun)`;
export const MONTH =
  '(?:jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?|' +
  'sep(?:t|tember)?|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?)';
export const TOMORROW = '(?:tomm?orr?ow|tmrw?|tmw|tomoz|tomo|2moro)';
export const ORDINAL_SUFFIX = '(?:st|nd|rd|th)';
export const DAY_PERIOD = '(?:morning|afternoon|evening|night)';

const NUMBER_WORDS = 'one two three four five six seven eight nine ten eleven twelve'.split(' ');
export const COUNT = String.raw`(?:\d{1,3}|${NUMBER_WORDS.join('|')})`;
export const AMOUNT = String.raw`(?:\d\.\d{1,2}|${COUNT}|half an?|a couple(?: of)?|an?(?= ))`;

const MINUTE_UNIT = '(?:minutes?|mins?|m)';
const HOUR_UNIT = '(?:hours?|hrs?|h)';
export const CLOCK_DURATION = `${AMOUNT} ?(?:${HOUR_UNIT}(?: ?(?:and )?${COUNT} ?${MINUTE_UNIT})?|${MINUTE_UNIT})`;

// Stricter than \b, which also matches inside "Friday's", "monday.com" and "sun-dried".
export const PHRASE_START = String.raw`(?<![^\s(\[,;])`;
export const PHRASE_END = String.raw`(?=[.:!?]*(?:$|[\s,;)\]]))`;

/** Returns a global, case-insensitive pattern for `body` as whole words after an optional `preposition`. */
export function createPhrasePattern(body: string, preposition?: string): RegExp {
  const prefix = preposition === undefined ? '' : `(?:(?<preposition>${preposition})(?: +|(?<=@)))?`;
  return new RegExp(`${PHRASE_START}${prefix}(?<body>${body})${PHRASE_END}`, 'gi');
}

/** Returns a case-insensitive pattern for exactly one of the whitespace-separated `words`. */
export function createWordPattern(words: string): RegExp {
  return new RegExp(`^(?:${words.trim().replace(/\s+/g, '|')})$`, 'i');
}

/** Parses a match of `COUNT`. */
export function parseCount(text: string): number {
  const wordIndex = NUMBER_WORDS.indexOf(text.toLowerCase());
  return wordIndex === -1 ? Number(text) : wordIndex + 1;
}
