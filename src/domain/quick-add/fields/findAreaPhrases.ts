import { type Area, MAX_AREA_NAME_LENGTH } from '../../areas/Area';
import { normalizeForSearch } from '../../text/normalizeText';
import { PHRASE_END, PHRASE_START } from '../patterns';
import type { Phrase } from '../Phrase';

export type AreaName = Pick<Area, 'id' | 'name'>;

const TAG_START = new RegExp(String.raw`${PHRASE_START}#(?=\S)`, 'g');
const WORD_END = new RegExp(String.raw`(?<=[^\s#])${PHRASE_END}`, 'g');
/** In UTF-16 code units, of which a code point has up to two. */
const MAX_TAG_LENGTH = '#'.length + 2 * MAX_AREA_NAME_LENGTH;

/** Returns a phrase for each `#` and area name in `text`. "#work trips" can match two areas. */
export function findAreaPhrases(text: string, areas: readonly AreaName[]): Phrase[] {
  if (!text.includes('#')) return [];
  const areaIdsByTag = new Map(areas.map(({ id, name }) => [normalizeTag(`#${name}`), id]));
  const wordEnds = [...text.matchAll(WORD_END)].map(({ index }) => index);

  return [...text.matchAll(TAG_START)].flatMap(({ index: start }) =>
    wordEnds
      .filter((end) => end > start && end - start <= MAX_TAG_LENGTH)
      .flatMap((end): Phrase[] => {
        const areaId = areaIdsByTag.get(normalizeTag(text.slice(start, end)));
        return areaId === undefined
          ? []
          : [{ field: 'area', start, end, values: { areaId }, isPlausible: () => true }];
      }),
  );
}

/** Removes case, accents and word separators: "#Café-Refit" equals "#cafe refit". */
function normalizeTag(tag: string): string {
  return normalizeForSearch(tag).replace(/[ _-]/g, '');
}
