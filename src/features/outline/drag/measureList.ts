import type { FlashListRef } from '@shopify/flash-list';
import { createDragGeometry, findRowIndex, type RowLayout } from '../../../domain/outline/dragGeometry';
import { collapseRow, type OutlineRow } from '../../../domain/outline/flattenOutline';
import type { OutlineItem, TaskItem } from '../buildOutlineItems';
import type { OutlineDrag } from './OutlineDrag';
import type { ListGeometry } from './useDragTracking';

type List = FlashListRef<OutlineItem>;

/** The list estimates the layout of an item that it has not rendered yet. */
function getItemLayout(list: List, index: number): RowLayout {
  const { y = 0, height = 0 } = list.getLayout(index) ?? {};
  return { top: list.getFirstItemOffset() + y, height };
}

/** Returns the item at `viewportY`, or undefined over the header and the footer. */
export function findItemAt(
  list: List,
  items: readonly OutlineItem[],
  viewportY: number,
): OutlineItem | undefined {
  const layouts = items.map((_, index) => getItemLayout(list, index));
  return items[findRowIndex(layouts, list.getAbsoluteLastScrollOffset() + viewportY)];
}

/** `item.row` must be one of `rows`. */
export function createDrag(list: List, rows: readonly OutlineRow[], item: TaskItem): OutlineDrag {
  const source = { index: rows.indexOf(item.row), depth: item.row.depth };
  const { top, height } = getItemLayout(list, source.index);
  const startScrollOffset = list.getAbsoluteLastScrollOffset();
  return {
    item,
    rows: collapseRow(rows, source.index),
    source,
    target: source,
    startTop: top - startScrollOffset,
    startScrollOffset,
    rowHeight: height,
    viewportHeight: list.getWindowSize().height,
    isReleased: false,
  };
}

export function measureListGeometry(list: List, drag: OutlineDrag, bottomInset: number): ListGeometry {
  const { rows, source, startTop, startScrollOffset, rowHeight, viewportHeight } = drag;
  const layouts = rows.map(({ depth }, index) => ({ ...getItemLayout(list, index), depth }));
  const lastRow = getItemLayout(list, rows.length - 1);
  const visibleHeight = viewportHeight - bottomInset;
  // Auto-scroll ends one row height past the last reorderable row.
  const endScrollOffset = lastRow.top + lastRow.height + rowHeight - visibleHeight;
  return {
    ...createDragGeometry(layouts, source),
    startTop,
    visibleHeight,
    maxScrollOffset: Math.max(startScrollOffset, endScrollOffset),
  };
}
