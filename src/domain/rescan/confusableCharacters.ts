/** Nearly identical in handwriting. No two digits share a replacement, so different numbers stay different. */
const HOMOGLYPHS: Record<string, string> = {
  0: 'o',
  1: 'l',
  5: 's',
  i: 'l',
  h: 'n',
  q: 'g',
  v: 'u',
  rn: 'm',
};
const HOMOGLYPH_PATTERN = new RegExp(Object.keys(HOMOGLYPHS).join('|'), 'g');

/** Characters that are only similar, as a pattern for each group and the group's common form. */
const SIMILAR_SHAPES: readonly (readonly [RegExp, string])[] = [
  [/d|cl/g, 'ol'],
  [/w/g, 'uu'],
  [/[au]/g, 'o'],
  [/c/g, 'e'],
  [/[tf]/g, 'l'],
  [/[rm]/g, 'n'],
  [/[y9]/g, 'g'],
  [/[68]/g, 'b'],
  [/2/g, 'z'],
];

/** `word` must be in lower case. "milk" and "rn1lk" have the same result. */
export function replaceHomoglyphs(word: string): string {
  return word.replace(HOMOGLYPH_PATTERN, (characters) => HOMOGLYPHS[characters] ?? characters);
}

/** Returns whether two results of `replaceHomoglyphs` differ only in similar characters: "dog" and "dag". */
export function haveSimilarShape(first: string, second: string): boolean {
  return getShape(first) === getShape(second);
}

function getShape(word: string): string {
  return SIMILAR_SHAPES.reduce((shape, [pattern, commonForm]) => shape.replace(pattern, commonForm), word);
}
