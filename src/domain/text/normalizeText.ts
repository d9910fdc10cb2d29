/** Trims `text` and replaces each run of whitespace or control characters with one space. */
export function normalizeSingleLine(text: string): string {
  return text.replace(/[\s\p{Cc}]+/gu, ' ').trim();
}

/** Characters that Unicode normalization does not reduce to what a plain keyboard types. */
const SEARCH_EQUIVALENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
};

const COMBINING_ACCENTS = /[\u0300-\u036f]/g;
const NON_ASCII_CHARACTERS = /[^ -~]/g;

/** Returns `text` without case, accents or typographic quotes. Stored rows hold the result. */
export function normalizeForSearch(text: string): string {
  return normalizeSingleLine(text)
    .normalize('NFKD')
    .toLowerCase()
    .replace(COMBINING_ACCENTS, '')
    .replace(NON_ASCII_CHARACTERS, (character) => SEARCH_EQUIVALENTS[character] ?? character);
}
