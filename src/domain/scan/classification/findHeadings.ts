import { getMedianRowPitch, getRowPitch, isIndentedUnder } from '../layout/spacing';
import { hasOpenMarkers, type ListItem } from '../ListItem';
import { getFraction } from '../statistics';
import { isDate, removeDates } from '../textPatterns';

// In line heights.
const MAX_LABEL_WIDTH = 10;
const MIN_LABEL_OFFSET = 0.5;
/** Ascenders and descenders alone make an ordinary row up to 1.5 high. */
const MIN_TITLE_HEIGHT = 1.7;

/** A row pitch of this many times the median separates two sections. */
const MIN_SECTION_PITCH_RATIO = 1.5;
const MIN_MARKED_FRACTION = 0.6;

/** Applied after `removeDates`, which leaves "'s tasks" of "Today's tasks". */
const LIST_NAME =
  /^\W*(s )?((my|our|daily|weekly|weekend) )?((things )?to[- ]?do'?s?( list)?|tasks|notes|agenda|(this|next) week|(check|task |shopping |grocery |packing )?list)( for)?[\s\d.,:!-]*$/iu;
const POSSESSIVE_PREFIX = /^\p{L}+['’]s /iu;

interface PageStyle {
  isMarkedList: boolean;
  minSectionPitch: number;
}

/** Returns the page title and the section headings among `items`. */
export function findHeadings(items: readonly ListItem[]): Set<ListItem> {
  const [firstItem, ...bodyItems] = items;
  if (!firstItem || bodyItems.length === 0) return new Set();
  const style = {
    isMarkedList:
      hasOpenMarkers(bodyItems) && getFraction(bodyItems, (item) => item.hasMarker) >= MIN_MARKED_FRACTION,
    minSectionPitch: getMedianRowPitch(items) * MIN_SECTION_PITCH_RATIO,
  };
  const headings = items.filter((item, index) =>
    isSectionHeading(item, items[index - 1], items[index + 1], style),
  );
  if (isPageTitle(firstItem, bodyItems, style)) headings.push(firstItem);
  return new Set(headings.filter((item) => !item.hasMarker));
}

function isListName(title: string): boolean {
  return LIST_NAME.test(removeDates(title));
}

function isSectionHeading(
  item: ListItem,
  previousItem: ListItem | undefined,
  nextItem: ListItem | undefined,
  style: PageStyle,
): boolean {
  if (isDate(item.title) || isListName(item.title)) return true;
  // A label above indented items is their parent task.
  if (!nextItem || isIndentedUnder(nextItem, item)) return false;
  if (item.title.endsWith(':')) return true;
  const startsSection =
    item.geometry !== null && (getRowPitch(previousItem, item) ?? Infinity) > style.minSectionPitch;
  return style.isMarkedList && (startsSection || item.isUnderlined) && isLabelAbove(item, nextItem);
}

/** A row that is aligned with the text below it is more likely an item whose marker was missed. */
function isLabelAbove({ geometry }: ListItem, nextItem: ListItem | undefined): boolean {
  if (!geometry || !nextItem?.geometry || !nextItem.hasMarker) return false;
  return (
    geometry.right - geometry.left <= MAX_LABEL_WIDTH &&
    Math.abs(geometry.textLeft - nextItem.geometry.textLeft) >= MIN_LABEL_OFFSET
  );
}

function isPageTitle(item: ListItem, bodyItems: readonly ListItem[], style: PageStyle): boolean {
  const isLarge = (item.geometry?.height ?? 0) >= MIN_TITLE_HEIGHT;
  const isCentred = bodyItems.slice(0, 2).every((bodyItem) => isIndentedUnder(item, bodyItem));
  const hasUnmarkedSibling = bodyItems.some(
    (bodyItem) => !bodyItem.hasMarker && !isIndentedUnder(bodyItem, item),
  );
  const isOnlyLabel = style.isMarkedList && !hasUnmarkedSibling && isLabelAbove(item, bodyItems[0]);
  // Further down the page, "Dad's shopping list" is a task.
  const isOwnedListName = isListName(item.title.replace(POSSESSIVE_PREFIX, ''));
  return isOwnedListName || item.isUnderlined || isLarge || isCentred || isOnlyLabel;
}
