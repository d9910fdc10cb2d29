/** A recognized line in page coordinates. A row on the paper may consist of several fragments. */
export interface Fragment {
  text: string;
  /** The index of the line in the recognizer's order. */
  lineIndex: number;
  left: number;
  right: number;
  /** The vertical centre at `left`. It differs from `rightY` where the handwriting slopes. */
  leftY: number;
  rightY: number;
  height: number;
  isOblique: boolean;
}

/** The fragments of one row, from left to right. */
export type FragmentRow = [Fragment, ...Fragment[]];
