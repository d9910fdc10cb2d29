import { createRow } from './layout/createRow';
import { deskewLines } from './layout/deskewLines';
import type { Fragment } from './layout/Fragment';
import { groupRows } from './layout/groupRows';
import { splitColumns } from './layout/splitColumns';
import { parseMarker } from './markers/parseMarker';
import type { PageLayout, PageRow } from './PageLayout';
import type { RecognizedLine } from './RecognizedLine';

const PAGE_START_INDEX = -1;

/** Arranges `lines` as rows in reading order. A line without geometry follows its predecessor in `lines`. */
export function analyzePage(lines: readonly RecognizedLine[]): PageLayout {
  const trimmedLines = lines
    .map((line) => ({ ...line, text: line.text.replace(/\s+/gu, ' ').trim() }))
    .filter((line) => line.text !== '');
  const { transform, fragments } = deskewLines(trimmedLines);
  const rowsByPredecessor = groupRowsWithoutGeometry(trimmedLines, fragments);
  const getRowsAfter = (lineIndex: number): PageRow[] => rowsByPredecessor.get(lineIndex) ?? [];

  const rows = splitColumns(fragments).flatMap((column, columnIndex) =>
    groupRows(column).flatMap((rowFragments) => [
      createRow(rowFragments, columnIndex),
      ...rowFragments.flatMap(({ lineIndex }) => getRowsAfter(lineIndex)),
    ]),
  );
  return { transform, rows: [...getRowsAfter(PAGE_START_INDEX), ...rows].filter((row) => row.text !== '') };
}

/** Keys each line that has no fragment by the index of the closest preceding line that has one. */
function groupRowsWithoutGeometry(
  lines: readonly RecognizedLine[],
  fragments: readonly Fragment[],
): Map<number, PageRow[]> {
  const predecessorIndexes = [PAGE_START_INDEX, ...fragments.map(({ lineIndex }) => lineIndex)];
  const rowsByPredecessor = new Map<number, PageRow[]>(predecessorIndexes.map((index) => [index, []]));
  let predecessorIndex = PAGE_START_INDEX;
  for (const [lineIndex, { text }] of lines.entries()) {
    if (rowsByPredecessor.has(lineIndex)) {
      predecessorIndex = lineIndex;
    } else {
      const row = { ...parseMarker(text), isFirstTokenDetached: false, geometry: null };
      rowsByPredecessor.get(predecessorIndex)?.push(row);
    }
  }
  return rowsByPredecessor;
}
