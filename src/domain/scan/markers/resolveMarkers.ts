import type { ListItem } from '../ListItem';
import type { PageRow, RowGeometry } from '../PageLayout';
import type { RowMark, VisibleMark } from '../RowMark';
import { startsWithLowerCase } from '../textPatterns';
import { type AmbiguousMarker, parseAmbiguousMarker } from './parseAmbiguousMarker';
import { removeMisreadMark, startsWithXWord } from './removeMisreadMark';
import { resolveBareNumbers } from './resolveBareNumbers';

const MIN_MARKED_ROW_COUNT = 2;
const MIN_MARKED_ROW_FRACTION = 0.5;

/** A prefix that also reads as the start of a title: "B vitamins", "M & S", "3-day pass". */
const TITLE_LIKE_PREFIX = /^(\p{Lu} |\d+-)[\p{Ll}&]/u;
/** More such prefixes on one page are the markers of a list written in lower case. */
const MAX_TITLE_LIKE_PREFIX_COUNT = 2;

interface PageStyle {
  isMarkedList: boolean;
  isLowerCaseList: boolean;
  readsBoxes: boolean;
}

/** Combines each row's text with the mark at the same index of `marks`, which may be empty. */
export function resolveMarkers(pageRows: readonly PageRow[], marks: readonly RowMark[]): ListItem[] {
  const rows = resolveBareNumbers(pageRows);
  const textMarkers = rows.map((row) => row.marker ?? findAmbiguousPrefix(row)?.marker);
  const markedRowCount = textMarkers.filter((marker, index) => marker ?? getVisibleMark(marks[index])).length;
  const style = {
    isMarkedList: markedRowCount >= Math.max(MIN_MARKED_ROW_COUNT, rows.length * MIN_MARKED_ROW_FRACTION),
    isLowerCaseList:
      rows.some((row) => row.marker && startsWithLowerCase(row.text)) ||
      rows.filter((row) => TITLE_LIKE_PREFIX.test(row.text)).length > MAX_TITLE_LIKE_PREFIX_COUNT,
    readsBoxes: textMarkers.filter((marker) => marker === 'box').length >= MIN_MARKED_ROW_COUNT,
  };
  return rows.map((row, index) => createItem(row, marks[index], style));
}

function findAmbiguousPrefix(row: PageRow): AmbiguousMarker | null {
  const prefix = row.marker ? null : parseAmbiguousMarker(row.text);
  return prefix?.text ? prefix : null;
}

function getVisibleMark(rowMark: RowMark | undefined): VisibleMark | null {
  return rowMark && rowMark.kind !== 'absent' ? rowMark : null;
}

function isMarkerExpected({ text }: PageRow, style: PageStyle): boolean {
  return style.isMarkedList && (style.isLowerCaseList || !TITLE_LIKE_PREFIX.test(text));
}

function createItem(row: PageRow, rowMark: RowMark | undefined, style: PageStyle): ListItem {
  const mark = getVisibleMark(rowMark);
  const isPrefixMarker =
    row.isFirstTokenDetached || (mark ? mark.isInsideFrame : isMarkerExpected(row, style));
  const prefix = isPrefixMarker ? findAmbiguousPrefix(row) : null;
  const text =
    mark?.isInsideFrame && !row.marker ? removeMisreadMark(row.text, mark.kind, style.readsBoxes) : row.text;
  const isDoneInText = row.marker === 'done' || (prefix?.marker === 'done' && mark?.kind !== 'empty');
  const isCrossed = mark?.kind === 'crossed' && !(mark.isInsideFrame && startsWithXWord(row.text));
  return {
    title: prefix?.text ?? text,
    isDone: isDoneInText || mark?.kind === 'ticked' || isCrossed,
    hasMarker: (row.marker ?? mark ?? prefix) !== null,
    listNumber: row.listNumber,
    blankMarginWidth: rowMark?.kind === 'absent' ? rowMark.blankMarginWidth : null,
    isUnderlined: rowMark?.kind === 'absent' && rowMark.isUnderlined,
    geometry: row.geometry && mark ? includeMark(row.geometry, mark) : row.geometry,
  };
}

function includeMark(geometry: RowGeometry, mark: VisibleMark): RowGeometry {
  return { ...geometry, left: mark.left, textLeft: Math.max(geometry.textLeft, mark.textLeft) };
}
