const LONE_SURROGATES = /[\ud800-\udbff](?![\udc00-\udfff])|(?<![\ud800-\udbff])[\udc00-\udfff]/g;

/** A lone surrogate, as in a truncated emoji, has no UTF-8 form and can be read back as longer text. */
export function removeLoneSurrogates(text: string): string {
  return text.replace(LONE_SURROGATES, '');
}

/** Trims `text` and replaces each run of whitespace or control characters with one space. */
export function normalizeSingleLine(text: string): string {
  return removeLoneSurrogates(text)
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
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
