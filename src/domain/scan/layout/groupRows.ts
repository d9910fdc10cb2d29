import type { Fragment, FragmentRow } from './Fragment';

/** In line heights. */
const MAX_VERTICAL_OFFSET = 0.6;
/** Fragments that overlap by more than this fraction of the narrower one lie above each other. */
const MAX_OVERLAP_FRACTION = 0.5;

/** These two limits keep the work per fragment constant. */
const CANDIDATE_ROW_COUNT = 3;
const MAX_ROW_FRAGMENT_COUNT = 16;

/** Groups the fragments of one column into rows, from top to bottom. */
export function groupRows(fragments: readonly Fragment[]): FragmentRow[] {
  const rows: FragmentRow[] = [];
  for (const fragment of [...fragments].sort((first, second) => first.leftY - second.leftY)) {
    const row = findClosestRow(rows.slice(-CANDIDATE_ROW_COUNT), fragment);
    if (row) {
      row.push(fragment);
      row.sort((first, second) => first.left - second.left);
    } else {
      rows.push([fragment]);
    }
  }
  return rows.sort(([first], [second]) => first.leftY - second.leftY);
}

function findClosestRow(rows: readonly FragmentRow[], fragment: Fragment): FragmentRow | undefined {
  return rows
    .filter((row) => getVerticalOffset(row, fragment) <= MAX_VERTICAL_OFFSET && canJoinRow(row, fragment))
    .sort((first, second) => getVerticalOffset(first, fragment) - getVerticalOffset(second, fragment))[0];
}

/** Compares facing ends, so that a sloping row stays together. */
function getVerticalOffset(row: FragmentRow, fragment: Fragment): number {
  const leftNeighbour = row.findLast((member) => member.left <= fragment.left);
  return Math.abs(leftNeighbour ? leftNeighbour.rightY - fragment.leftY : fragment.rightY - row[0].leftY);
}

function canJoinRow(row: FragmentRow, fragment: Fragment): boolean {
  return (
    row.length < MAX_ROW_FRAGMENT_COUNT &&
    !fragment.isOblique &&
    row.every((member) => !member.isOblique && !hasHorizontalOverlap(member, fragment))
  );
}

function hasHorizontalOverlap(first: Fragment, second: Fragment): boolean {
  const overlapWidth = Math.min(first.right, second.right) - Math.max(first.left, second.left);
  return overlapWidth > Math.min(first.right - first.left, second.right - second.left) * MAX_OVERLAP_FRACTION;
}
