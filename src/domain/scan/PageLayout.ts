import type { TextMarker } from './markers/parseMarker';

/**
 * Defines page coordinates: image coordinates rotated until the text is horizontal, then divided by
 * `lineHeight`. Every distance in page coordinates is therefore a number of line heights.
 */
export interface PageTransform {
  /** The clockwise angle of the text, in radians. */
  skewAngle: number;
  /** The median height of a recognized line, in image pixels. */
  lineHeight: number;
}

/** In page coordinates. */
export interface RowGeometry {
  left: number;
  /** Where the first word starts, after any marker, time or number. */
  textLeft: number;
  right: number;
  /** The vertical centre of the row at `left`. */
  centreY: number;
  height: number;
  columnIndex: number;
  /** Whether the text runs at another angle than the page, as a logo on a pen does. */
  isOblique: boolean;
}

export interface PageRow {
  /** The row's fragments from left to right, without `marker`. Never empty. */
  text: string;
  marker: TextMarker | null;
  /** The value of a marker such as "3.". */
  listNumber?: number;
  /** Whether the recognizer returned the first token of `text` as a line of its own. */
  isFirstTokenDetached: boolean;
  geometry: RowGeometry | null;
}

export interface PageLayout {
  transform: PageTransform;
  /** In reading order. */
  rows: PageRow[];
}
