/** Image pixels, with the origin at the top left. */
export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** An axis-aligned rectangle in image pixels. */
export interface Frame extends Size {
  left: number;
  top: number;
}

/** One line of recognizer output. Android may omit the geometry. */
export interface RecognizedLine {
  text: string;
  frame?: Frame;
  /** Clockwise from the top left of the text. */
  cornerPoints?: readonly [Point, Point, Point, Point];
}
