import type { FlashListRef } from '@shopify/flash-list';
import { useEffect } from 'react';
import { type AnimatedRef, clamp, scrollTo, useFrameCallback } from 'react-native-reanimated';
import { getAutoScrollSpeed } from '../../../domain/outline/dragGeometry';
import type { OutlineItem } from '../buildOutlineItems';
import type { DragTracking } from './useDragTracking';

const MS_PER_SECOND = 1000;
/** Limits the distance scrolled after dropped frames. */
const MAX_FRAME_DURATION_MS = 50;

/** Scrolls the list on the UI thread while the pointer is near its top or bottom edge. */
export function useAutoScroll(
  listRef: AnimatedRef<FlashListRef<OutlineItem>>,
  { geometry, pointerStartY, translation, scrollOffset }: DragTracking,
  isDragging: boolean,
): void {
  const frameCallback = useFrameCallback(({ timeSincePreviousFrame }) => {
    const list = geometry.get();
    const startY = pointerStartY.get();
    if (list === null || startY === null) return;
    const speed = getAutoScrollSpeed(startY + translation.get().y, startY, list.visibleHeight);
    const elapsedSeconds = Math.min(timeSincePreviousFrame ?? 0, MAX_FRAME_DURATION_MS) / MS_PER_SECOND;
    const nextOffset = clamp(scrollOffset.get() + speed * elapsedSeconds, 0, list.maxScrollOffset);
    if (nextOffset === scrollOffset.get()) return;
    scrollOffset.set(nextOffset);
    scrollTo(listRef, 0, nextOffset, false);
  }, false);

  useEffect(() => frameCallback.setActive(isDragging), [frameCallback, isDragging]);
}
