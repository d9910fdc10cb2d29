import { parseMarker } from '../markers/parseMarker';
import { removePossibleMarkers } from '../markers/removePossibleMarkers';
import type { PageRow } from '../PageLayout';
import { hasWord } from '../textPatterns';
import type { Fragment, FragmentRow } from './Fragment';

/** Joins `fragments` into one row and removes its unambiguous markers. */
export function createRow(fragments: FragmentRow, columnIndex: number): PageRow {
  const [firstFragment] = fragments;
  const wordFragment = fragments.find(({ text }) => hasWord(removePossibleMarkers(text))) ?? firstFragment;
  return {
    ...parseMarker(fragments.map(({ text }) => text).join(' ')),
    isFirstTokenDetached: fragments.length > 1 && removePossibleMarkers(firstFragment.text) === '',
    geometry: {
      left: firstFragment.left,
      textLeft: estimateTextLeft(wordFragment),
      right: Math.max(...fragments.map(({ right }) => right)),
      centreY: firstFragment.leftY,
      height: wordFragment.height,
      columnIndex,
      isOblique: firstFragment.isOblique,
    },
  };
}

/** Assumes that every character of the fragment has the same width. */
function estimateTextLeft({ text, left, right }: Fragment): number {
  const markerLength = text.indexOf(removePossibleMarkers(text));
  return left + ((right - left) * markerLength) / text.length;
}
