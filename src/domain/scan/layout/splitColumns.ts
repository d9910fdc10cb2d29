import { parseMarker } from '../markers/parseMarker';
import { removePossibleMarkers } from '../markers/removePossibleMarkers';
import { getFraction } from '../statistics';
import { removeDates } from '../textPatterns';
import type { Fragment } from './Fragment';

// In line heights.
const MAX_ALIGNMENT_OFFSET = 2;
const MIN_GUTTER_WIDTH = 1.5;
const MAX_MARKER_DISTANCE = 3;
const ROW_TOLERANCE = 0.6;

const MIN_UNMARKED_ROW_COUNT = 3;
const MIN_MARKED_ROW_COUNT = 2;
/** Allows an occasional long title to reach into the gutter. */
const MIN_GUTTER_FRACTION = 0.8;
const MIN_TITLE_FRACTION = 0.6;
/** Bounds the work on a page with scattered text. */
const MAX_CANDIDATE_COUNT = 12;

const QUANTITY =
  /\d ?(kilo|gram|lb|pound|lit(re|er)|pc|piece|pack(et)?|bottle|can|tin|bag|box|bunch|cup|dozen|tbsp|tsp|min(ute)?|hour|hr)(e?s)?\b/giu;
const TITLE_WORD = /\p{L}{3}/u;

/** Splits lists that stand side by side. A column of quantities, times or dates stays with its titles. */
export function splitColumns(fragments: readonly Fragment[]): Fragment[][] {
  const markers = new Set(fragments.filter((fragment) => removePossibleMarkers(fragment.text) === ''));
  const isText = (fragment: Fragment): boolean => !markers.has(fragment) && !fragment.isOblique;
  const columns: Fragment[][] = [];
  let remainder = [...fragments];

  for (const { left, members } of findAlignedGroups(fragments.filter(isText))) {
    const isOnLeft = (fragment: Fragment): boolean =>
      fragment.left < (markers.has(fragment) ? left - MAX_MARKER_DISTANCE : left);
    const leftFragments = remainder.filter(isOnLeft);
    if (isSeparateList({ left, members }, leftFragments.filter(isText))) {
      columns.push(leftFragments);
      remainder = remainder.filter((fragment) => !isOnLeft(fragment));
    }
  }
  return [...columns, remainder];
}

/** Fragments that start at about the same x coordinate. */
interface AlignedGroup {
  left: number;
  members: Fragment[];
}

function findAlignedGroups(fragments: readonly Fragment[]): AlignedGroup[] {
  const groups: AlignedGroup[] = [];
  for (const fragment of [...fragments].sort((first, second) => first.left - second.left)) {
    const group = groups.at(-1);
    if (group && fragment.left - group.left <= MAX_ALIGNMENT_OFFSET) group.members.push(fragment);
    else groups.push({ left: fragment.left, members: [fragment] });
  }
  return groups.filter(hasEnoughRows).slice(0, MAX_CANDIDATE_COUNT);
}

function hasEnoughRows({ members }: AlignedGroup): boolean {
  return (
    members.length >= MIN_UNMARKED_ROW_COUNT ||
    members.filter(({ text }) => parseMarker(text).marker).length >= MIN_MARKED_ROW_COUNT
  );
}

function isSeparateList({ left, members }: AlignedGroup, leftFragments: readonly Fragment[]): boolean {
  const top = members.reduce((minimum, { leftY }) => Math.min(minimum, leftY), Infinity) - ROW_TOLERANCE;
  const bottom = members.reduce((maximum, { leftY }) => Math.max(maximum, leftY), -Infinity) + ROW_TOLERANCE;
  const neighbours = leftFragments.filter(({ rightY }) => rightY >= top && rightY <= bottom);
  return (
    getFraction(neighbours, ({ right }) => left - right >= MIN_GUTTER_WIDTH) >= MIN_GUTTER_FRACTION &&
    getFraction(neighbours, isTitle) >= MIN_TITLE_FRACTION &&
    getFraction(members, isTitle) >= MIN_TITLE_FRACTION
  );
}

function isTitle({ text }: Fragment): boolean {
  return TITLE_WORD.test(removeDates(text).replace(QUANTITY, ''));
}
