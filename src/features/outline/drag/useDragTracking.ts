import {
  type DerivedValue,
  type SharedValue,
  useDerivedValue,
  useSharedValue,
} from 'react-native-reanimated';
import { type DragGeometry, type DropTarget, getDropTarget } from '../../../domain/outline/dragGeometry';
import type { Point } from './OutlineDrag';

export interface ListGeometry extends DragGeometry {
  /** See `OutlineDrag`. */
  startTop: number;
  /** The height of the viewport above the tab bar. */
  visibleHeight: number;
  maxScrollOffset: number;
}

/** The part of a drag that changes on every frame, held on the UI thread. */
export interface DragTracking {
  /** Null until the list has measured its rows for the current drag. */
  geometry: SharedValue<ListGeometry | null>;
  /** The pointer's position in the viewport at the long-press. Null after the release. */
  pointerStartY: SharedValue<number | null>;
  translation: SharedValue<Point>;
  scrollOffset: SharedValue<number>;
  target: DerivedValue<DropTarget | null>;
  /** The top of the gap at `target`, relative to the viewport. */
  targetTop: DerivedValue<number | null>;
}

export function useDragTracking(): DragTracking {
  const geometry = useSharedValue<ListGeometry | null>(null);
  const pointerStartY = useSharedValue<number | null>(null);
  const translation = useSharedValue<Point>({ x: 0, y: 0 });
  const scrollOffset = useSharedValue(0);

  const target = useDerivedValue(() => {
    const list = geometry.get();
    const { x, y } = translation.get();
    return list && getDropTarget(list, scrollOffset.get() + list.startTop + y, x);
  });

  const targetTop = useDerivedValue(() => {
    const index = target.get()?.index;
    const contentTop = index === undefined ? undefined : geometry.get()?.targetTops[index];
    return contentTop === undefined ? null : contentTop - scrollOffset.get();
  });

  return { geometry, pointerStartY, translation, scrollOffset, target, targetTop };
}
