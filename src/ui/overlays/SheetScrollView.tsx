import { createBottomSheetScrollableComponent, SCROLLABLE_TYPE } from '@gorhom/bottom-sheet';
import { useEffectEvent, useLayoutEffect, useRef, type ReactElement } from 'react';
import type { ScrollViewProps } from 'react-native';
import Animated from 'react-native-reanimated';
import { useIsSheetPreloading } from './SheetContainer';

function SizeDeferringScrollView({
  onContentSizeChange,
  onLayout,
  ...scrollViewProps
}: ScrollViewProps): ReactElement {
  const isPreloading = useIsSheetPreloading();
  const deferredSizeRef = useRef<[width: number, height: number]>(null);
  const reportDeferredSize = useEffectEvent(() => {
    if (deferredSizeRef.current) onContentSizeChange?.(...deferredSizeRef.current);
  });

  useLayoutEffect(() => {
    if (!isPreloading) reportDeferredSize();
  }, [isPreloading]);

  function deferSize(width: number, height: number): void {
    deferredSizeRef.current = [width, height];
  }

  return (
    <Animated.ScrollView
      {...scrollViewProps}
      onContentSizeChange={isPreloading ? deferSize : onContentSizeChange}
      // In a browser, the library's `onLayout` also reports a size.
      onLayout={isPreloading ? undefined : onLayout}
    />
  );
}

/**
 * A sheet's scroll view that reports no size while the sheet preloads, because the library starts the opening
 * animation when it receives the size. Opening from `index={-1}` would be simpler, but that animation ignores
 * a keyboard that appears while it runs.
 */
export const SheetScrollView = createBottomSheetScrollableComponent<never, ScrollViewProps>(
  SCROLLABLE_TYPE.SCROLLVIEW,
  SizeDeferringScrollView,
);
