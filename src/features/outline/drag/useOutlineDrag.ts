import type { FlashListRef } from '@shopify/flash-list';
import { useRef, useState } from 'react';
import type { PanGesture } from 'react-native-gesture-handler';
import { type AnimatedRef, useAnimatedRef } from 'react-native-reanimated';
import { areTargetsEqual, type DropTarget } from '../../../domain/outline/dragGeometry';
import { getDropDestination, isDropTooDeep } from '../../../domain/outline/dropDestination';
import { motion } from '../../../ui/theme/motion';
import { useTabBarClearance } from '../../../ui/theme/useTabBarClearance';
import { useServiceContext } from '../../session';
import { buildOutlineItems, type OutlineItem, type TaskItem } from '../buildOutlineItems';
import type { SetExpansion } from '../useCollapsedIds';
import { useMoveTask } from '../useMoveTask';
import type { OutlineRows } from '../useOutlineRows';
import { createDrag, findItemAt, measureListGeometry } from './measureList';
import type { OutlineDrag } from './OutlineDrag';
import { useAutoScroll } from './useAutoScroll';
import { type DragRelease, useDragGesture } from './useDragGesture';
import { type DragTracking, useDragTracking } from './useDragTracking';

interface OutlineDragOptions {
  outline: OutlineRows;
  setExpansion: SetExpansion;
  onOpenMenu: (item: TaskItem) => void;
}

interface OutlineDragControls {
  /** What the list shows: the rows of `drag` while there is one. */
  items: OutlineItem[];
  drag: OutlineDrag | null;
  tracking: DragTracking;
  gesture: PanGesture;
  listRef: AnimatedRef<FlashListRef<OutlineItem>>;
  /** Call after each layout of the list, because it measures rows as they scroll into view. */
  updateGeometry: () => void;
}

export function useOutlineDrag({
  outline,
  setExpansion,
  onOpenMenu,
}: OutlineDragOptions): OutlineDragControls {
  const { haptics } = useServiceContext();
  const tabBarClearance = useTabBarClearance();
  const moveTask = useMoveTask(setExpansion);
  const listRef = useAnimatedRef<FlashListRef<OutlineItem>>();
  const tracking = useDragTracking();
  const [drag, setDrag] = useState<OutlineDrag | null>(null);
  // The release can arrive before `drag` has rendered.
  const dragRef = useRef<OutlineDrag | null>(null);
  const items = buildOutlineItems(drag?.rows ?? outline.activeRows, outline.completed);

  function updateDrag(nextDrag: OutlineDrag | null): void {
    dragRef.current = nextDrag;
    setDrag(nextDrag);
  }

  function handleLongPress(y: number): void {
    const list = listRef.current;
    const item = list && findItemAt(list, items, y);
    if (!list || item?.type !== 'task') return;
    haptics.playEffect('impact');
    if (item.isReorderable) {
      tracking.scrollOffset.set(list.getAbsoluteLastScrollOffset());
      updateDrag(createDrag(list, outline.activeRows, item));
    } else {
      onOpenMenu(item);
    }
  }

  function handleTargetChange(target: DropTarget): void {
    if (!dragRef.current || areTargetsEqual(target, dragRef.current.target)) return;
    haptics.playEffect(isDropTooDeep(dragRef.current.item.row, target) ? 'warning' : 'selection');
    updateDrag({ ...dragRef.current, target });
  }

  async function endDragAfterRefetch(): Promise<void> {
    const dropAnimation = new Promise<void>((resolve) => setTimeout(resolve, motion.controlDurationMs));
    await Promise.all([outline.waitForRefetch(), dropAnimation]);
    updateDrag(null);
  }

  function handleRelease({ isCancelled, hasMoved, target }: DragRelease): void {
    if (!dragRef.current) return;
    const { item, rows } = dragRef.current;
    const destination = target && getDropDestination(rows, item.row, target);
    if (destination && !isCancelled) {
      updateDrag({ ...dragRef.current, target, isReleased: true });
      moveTask(item.row.task.id, destination, () => void endDragAfterRefetch());
      return;
    }
    updateDrag(null);
    if (!hasMoved && !isCancelled) onOpenMenu(item);
  }

  function updateGeometry(): void {
    if (!listRef.current || !dragRef.current) return;
    tracking.geometry.set(measureListGeometry(listRef.current, dragRef.current, tabBarClearance));
  }

  useAutoScroll(listRef, tracking, drag !== null);
  const gesture = useDragGesture(tracking, !drag?.isReleased, {
    onLongPress: handleLongPress,
    onTargetChange: handleTargetChange,
    onRelease: handleRelease,
  });
  return { items, drag, tracking, gesture, listRef, updateGeometry };
}
