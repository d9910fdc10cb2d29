/** `empty` is a box or circle with nothing in it. `bullet` is any other mark, such as a dash or an arrow. */
export type MarkKind = 'empty' | 'ticked' | 'crossed' | 'bullet';

export interface VisibleMark {
  kind: MarkKind;
  /** The left edge of the mark, in page coordinates. */
  left: number;
  /** The left edge of the ink that follows the mark, in page coordinates. */
  textLeft: number;
  /** Whether the recognizer's frame covers the mark, so that the row's text may begin with a misreading of it. */
  isInsideFrame: boolean;
}

interface AbsentMark {
  kind: 'absent';
  /** The width of the blank paper in front of the text, in line heights. Null if the row was not searched. */
  blankMarginWidth: number | null;
  isUnderlined: boolean;
}

/** What the pixels show at the start of a row. */
export type RowMark = VisibleMark | AbsentMark;
