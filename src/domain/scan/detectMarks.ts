import type { GrayscaleImage } from './GrayscaleImage';
import { binarizePatch } from './marks/binarizePatch';
import { confirmMarks } from './marks/confirmMarks';
import { extractPatch } from './marks/extractPatch';
import { findMarkCandidate } from './marks/findMarkCandidate';
import { getSearchWindows } from './marks/getSearchWindows';
import { hasUnderline } from './marks/hasUnderline';
import { measureBlankMargin } from './marks/measureBlankMargin';
import type { PageLayout, PageRow } from './PageLayout';
import type { MarkerCrop } from './planMarkerCrop';
import type { RowMark } from './RowMark';
import { getMedian } from './statistics';

const MAX_UNDERLINED_ROW_FRACTION = 0.3;
const UNSEARCHED_ROW_MARK: RowMark = { kind: 'absent', blankMarginWidth: null, isUnderlined: false };

/** Returns one mark for each row of `layout`. `image` holds the decoded pixels of `crop`. */
export function detectMarks(layout: PageLayout, crop: MarkerCrop, image: GrayscaleImage): RowMark[] {
  const measurements = getSearchWindows(layout.rows).map((window) => {
    const mask = binarizePatch(extractPatch(window, layout.transform, crop, image));
    return {
      row: window.row,
      mask,
      candidate: findMarkCandidate(mask, window.left),
      hasLineBelow: hasUnderline(mask),
    };
  });
  const candidates = measurements.map(({ candidate }) => candidate);
  const medianRowLeft = getMedian(layout.rows.flatMap(({ geometry }) => geometry?.left ?? []));
  const visibleMarks = confirmMarks(candidates, medianRowLeft);
  const underlinedRowCount = measurements.filter(({ hasLineBelow }) => hasLineBelow).length;
  const isRuledPaper = underlinedRowCount > measurements.length * MAX_UNDERLINED_ROW_FRACTION;

  const marksByRow = new Map<PageRow, RowMark>();
  for (const [index, { row, mask, hasLineBelow }] of measurements.entries()) {
    const isUnderlined = hasLineBelow && !isRuledPaper;
    marksByRow.set(
      row,
      visibleMarks[index] ?? { kind: 'absent', blankMarginWidth: measureBlankMargin(mask), isUnderlined },
    );
  }
  return layout.rows.map((row) => marksByRow.get(row) ?? UNSEARCHED_ROW_MARK);
}
