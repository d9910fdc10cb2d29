import { type PanGesture, usePanGesture } from 'react-native-gesture-handler';
import { useAnimatedReaction, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { areTargetsEqual, type DropTarget } from '../../../domain/outline/dragGeometry';
import type { DragTracking } from './useDragTracking';

const LONG_PRESS_DURATION_MS = 350;
/** A pointer that stays within this distance has not moved. */
const MOVEMENT_THRESHOLD = 10;

export interface DragRelease {
  isCancelled: boolean;
  hasMoved: boolean;
  target: DropTarget | null;
}

interface DragCallbacks {
  /** `y` is relative to the list's viewport. */
  onLongPress: (y: number) => void;
  onTargetChange: (target: DropTarget) => void;
  onRelease: (release: DragRelease) => void;
}

/**
 * One gesture for the whole list, because a row's own gesture would end when auto-scroll recycles the row.
 * Its activation cancels the press on the row beneath the pointer.
 */
export function useDragGesture(
  { geometry, pointerStartY, translation, target }: DragTracking,
  isEnabled: boolean,
  { onLongPress, onTargetChange, onRelease }: DragCallbacks,
): PanGesture {
  const hasMoved = useSharedValue(false);

  useAnimatedReaction(
    () => target.get(),
    (current, previous) => {
      if (current && !areTargetsEqual(current, previous)) scheduleOnRN(onTargetChange, current);
    },
  );

  return usePanGesture({
    testID: 'outline-drag',
    enabled: isEnabled,
    maxPointers: 1,
    activateAfterLongPress: LONG_PRESS_DURATION_MS,
    onActivate: ({ y }) => {
      'worklet';
      geometry.set(null);
      hasMoved.set(false);
      translation.set({ x: 0, y: 0 });
      pointerStartY.set(y);
      scheduleOnRN(onLongPress, y);
    },
    onUpdate: ({ translationX, translationY }) => {
      'worklet';
      if (Math.hypot(translationX, translationY) > MOVEMENT_THRESHOLD) hasMoved.set(true);
      translation.set({ x: translationX, y: translationY });
    },
    onDeactivate: ({ canceled }) => {
      'worklet';
      pointerStartY.set(null);
      scheduleOnRN(onRelease, { isCancelled: canceled, hasMoved: hasMoved.get(), target: target.get() });
    },
  });
}
