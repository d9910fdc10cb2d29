import type { VisibleMark } from '../RowMark';
import type { MarkCandidate } from './findMarkCandidate';

/** Below one half, because headings and wrapped lines have no mark. */
const MIN_MARKED_ROW_FRACTION = 0.35;
/** Initials such as B and D pass for boxes, but not on this many rows. */
const MIN_BOX_COLUMN_ROW_FRACTION = 0.7;
const MIN_BOX_COLUMN_ROW_COUNT = 4;
/** In line heights. */
const MAX_ALIGNMENT_OFFSET = 0.6;

/**
 * Rejects the candidates that the rest of the page does not support, since one letter can look like a mark.
 * `candidates` and the result have one element for each searched row. `medianRowLeft` is a page x.
 */
export function confirmMarks(
  candidates: readonly (MarkCandidate | null)[],
  medianRowLeft: number,
): (VisibleMark | null)[] {
  const supportedCandidates = findSupportedCandidates(
    candidates.filter((candidate) => candidate !== null),
    candidates.length,
  );

  const minMarkCount = candidates.length * MIN_MARKED_ROW_FRACTION;
  const hasMarks = supportedCandidates.length >= minMarkCount;
  const hasCheckboxes = countCheckboxes(supportedCandidates) >= minMarkCount;

  return candidates.map((candidate) => {
    if (!candidate || !supportedCandidates.includes(candidate)) return null;
    const { mark, outlineShape } = candidate;
    const kind = outlineShape && !hasCheckboxes ? 'bullet' : mark.kind;
    // A plain list may have marks on its finished items only. A cross among the text may be the letter X.
    const isInMargin = !mark.isInsideFrame || (mark.left + mark.textLeft) / 2 < medianRowLeft;
    const isDoneMark = kind === 'ticked' || (kind === 'crossed' && isInMargin);
    return hasMarks || isDoneMark ? { ...mark, kind } : null;
  });
}

/** Returns the candidates that are distinct, are aligned with a distinct one, or form a column of boxes. */
function findSupportedCandidates(candidates: readonly MarkCandidate[], rowCount: number): MarkCandidate[] {
  const boxes = candidates.filter(({ outlineShape }) => outlineShape === 'rectangular');
  const hasBoxColumn =
    boxes.length >= Math.max(MIN_BOX_COLUMN_ROW_COUNT, rowCount * MIN_BOX_COLUMN_ROW_FRACTION);
  const references = [...candidates.filter(({ isDistinct }) => isDistinct), ...(hasBoxColumn ? boxes : [])];
  return candidates.filter(({ mark }) => references.some((reference) => isAligned(mark, reference.mark)));
}

function isAligned(mark: VisibleMark, reference: VisibleMark): boolean {
  return (
    Math.abs(mark.left - reference.left) <= MAX_ALIGNMENT_OFFSET &&
    Math.abs(mark.textLeft - reference.textLeft) <= MAX_ALIGNMENT_OFFSET &&
    mark.left <= (reference.left + reference.textLeft) / 2
  );
}

/** Round outlines count only beside an empty one. If all contain ink, they are circled numbers. */
function countCheckboxes(candidates: readonly MarkCandidate[]): number {
  const hasEmptyOutline = candidates.some(({ mark }) => mark.kind === 'empty');
  return candidates.filter(
    ({ outlineShape }) => outlineShape === 'rectangular' || (outlineShape === 'round' && hasEmptyOutline),
  ).length;
}
