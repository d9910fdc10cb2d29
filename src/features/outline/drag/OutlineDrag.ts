import type { DropTarget } from '../../../domain/outline/dragGeometry';
import type { OutlineRow } from '../../../domain/outline/flattenOutline';
import type { TaskItem } from '../buildOutlineItems';

export interface Point {
  x: number;
  y: number;
}

/** The state of a drag from the long-press until the moved rows have loaded. */
export interface OutlineDrag {
  item: TaskItem;
  /** The reorderable rows at the long-press, with the dragged row collapsed. The list shows these. */
  rows: OutlineRow[];
  source: DropTarget;
  target: DropTarget;
  /** The dragged row's top at the long-press, relative to the list's viewport. */
  startTop: number;
  startScrollOffset: number;
  rowHeight: number;
  viewportHeight: number;
  isReleased: boolean;
}
