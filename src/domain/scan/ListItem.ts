import type { RowGeometry } from './PageLayout';

/** A row after the evidence of its text and of its pixels has been combined. */
export interface ListItem {
  title: string;
  isDone: boolean;
  hasMarker: boolean;
  listNumber?: number;
  /** In line heights. Null if the row has a mark or its pixels were not read. */
  blankMarginWidth: number | null;
  isUnderlined: boolean;
  /** `left` includes a mark that only the pixels show. */
  geometry: RowGeometry | null;
}

/** Returns false for a plain list in which only finished items are marked, where a missing marker means nothing. */
export function hasOpenMarkers(items: readonly ListItem[]): boolean {
  return items.some((item) => item.hasMarker && !item.isDone);
}
