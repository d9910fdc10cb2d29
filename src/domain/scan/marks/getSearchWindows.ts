import { MAX_CHECKLIST_LINE_COUNT } from '../Checklist';
import type { Bounds } from '../geometry';
import type { PageRow } from '../PageLayout';

// In line heights from the start of the row. The recognizer's frame may or may not include the mark.
export const WINDOW_LEFT_EXTENT = 4.5;
const WINDOW_RIGHT_EXTENT = 3;
const WINDOW_VERTICAL_EXTENT = 1;

/** Allows for a checklist in which every line wraps once. */
const MAX_WINDOW_COUNT = 2 * MAX_CHECKLIST_LINE_COUNT;

/** The area that may hold the mark of `row`, in page coordinates. */
interface SearchWindow extends Bounds {
  row: PageRow;
}

export function getSearchWindows(rows: readonly PageRow[]): SearchWindow[] {
  return rows.slice(0, MAX_WINDOW_COUNT).flatMap((row) => {
    if (!row.geometry || row.geometry.isOblique) return [];
    const { left, centreY } = row.geometry;
    return {
      row,
      left: left - WINDOW_LEFT_EXTENT,
      top: centreY - WINDOW_VERTICAL_EXTENT,
      right: left + WINDOW_RIGHT_EXTENT,
      bottom: centreY + WINDOW_VERTICAL_EXTENT,
    };
  });
}
