import { MAX_TITLE_LENGTH } from '../../tasks/Task';
import type { ClassifiedItem } from '../classification/classifyItems';
import { hasOpenMarkers, type ListItem } from '../ListItem';
import { startsWithLowerCase } from '../textPatterns';
import { getMedianRowPitch, getRowPitch } from './spacing';

// In line heights.
const MIN_FULL_ROW_WIDTH = 8;
const MAX_TEXT_OFFSET = 1.5;
/** A narrower marker is a dot, which may be too faint to find. */
const MIN_HANGING_INDENT = 1;
const MAX_ROW_PITCH = 2;

/** Relative to the median row pitch. */
const MAX_PITCH_RATIO = 1.4;
/** The right margin of handwriting is ragged, so a row counts as full at this fraction of the widest. */
const MIN_FULL_ROW_FRACTION = 0.75;
const MIN_BLANK_INDENT_FRACTION = 0.85;

const UNFINISHED_PHRASE = /([,&+]|\b(and|or|the|to|for|of|with|about|from))$/u;
/** Capitalised, with at least six words. */
const LONG_SENTENCE = /^\p{Lu}\S*( \S+){5}/u;
const UPPER_CASE_START = /^\p{Lu}/u;

interface PageStyle {
  rightMarginByColumn: Map<number, number>;
  maxRowPitch: number;
  hasOpenMarkers: boolean;
}

/** Appends each row that continues the title above it to that title. */
export function joinWrappedRows(rows: readonly ClassifiedItem[]): ClassifiedItem[] {
  const style = measurePageStyle(rows.filter((row) => !row.exclusionReason));
  const items: ClassifiedItem[] = [];
  for (const [index, row] of rows.entries()) {
    const item = items.at(-1);
    const previousRow = rows[index - 1];
    if (item && previousRow && continuesTitle(row, item, style) && isWrapPosition(row, previousRow, style)) {
      item.title = `${item.title} ${row.title}`;
    } else {
      items.push({ ...row });
    }
  }
  return items;
}

function measurePageStyle(rows: readonly ListItem[]): PageStyle {
  const rightMarginByColumn = new Map<number, number>();
  for (const { columnIndex, right } of rows.flatMap((row) => row.geometry ?? [])) {
    rightMarginByColumn.set(columnIndex, Math.max(right, rightMarginByColumn.get(columnIndex) ?? right));
  }
  return {
    rightMarginByColumn,
    hasOpenMarkers: hasOpenMarkers(rows),
    maxRowPitch: Math.min(MAX_ROW_PITCH, getMedianRowPitch(rows) * MAX_PITCH_RATIO),
  };
}

function continuesTitle(row: ClassifiedItem, item: ClassifiedItem, style: PageStyle): boolean {
  if (row.hasMarker || row.exclusionReason || item.exclusionReason) return false;
  if (item.title.length + row.title.length >= MAX_TITLE_LENGTH) return false;
  const isLowerCase = startsWithLowerCase(row.title);
  const isUnfinished = UNFINISHED_PHRASE.test(item.title);
  if (isLowerCase && (isUnfinished || LONG_SENTENCE.test(item.title))) return true;
  if (!item.hasMarker || !style.hasOpenMarkers || !row.geometry || !item.geometry) return false;
  if (isUnfinished) return true;

  // Recognizers often drop a marker, so its absence counts only where the pixels show blank paper.
  if (row.blankMarginWidth === null) return isLowerCase && UPPER_CASE_START.test(item.title);
  const hangingIndent = row.geometry.left - item.geometry.left;
  const isMarkerPositionBlank = row.blankMarginWidth > hangingIndent * MIN_BLANK_INDENT_FRACTION;
  return isMarkerPositionBlank && (isLowerCase || hangingIndent >= MIN_HANGING_INDENT);
}

/** Returns whether `row` starts directly below `previousRow`, which had no room for its first word. */
function isWrapPosition(row: ListItem, previousRow: ListItem, style: PageStyle): boolean {
  const { geometry, title } = row;
  const previous = previousRow.geometry;
  const rowPitch = getRowPitch(previousRow, row);
  if (!geometry || !previous || rowPitch === null) return false;

  const [firstWord = title] = title.split(' ');
  const firstWordWidth = ((geometry.right - geometry.left) * firstWord.length) / title.length;
  const previousWidth = previous.right - previous.left;
  const availableWidth = (style.rightMarginByColumn.get(previous.columnIndex) ?? 0) - previous.left;
  return (
    rowPitch <= style.maxRowPitch &&
    geometry.left >= previous.left - MAX_TEXT_OFFSET &&
    geometry.left <= previous.textLeft + MAX_TEXT_OFFSET &&
    previousWidth >= MIN_FULL_ROW_WIDTH &&
    previousWidth + firstWordWidth >= availableWidth * MIN_FULL_ROW_FRACTION
  );
}
