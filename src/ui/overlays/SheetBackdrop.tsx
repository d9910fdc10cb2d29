import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { useActiveSheet } from './overlayStore';
import { Scrim } from './Scrim';
import { useIsSheetPreloading } from './SheetContainer';

interface SheetBackdropProps {
  sheetId: string;
  /** Runs from -1 (closed) to 0 (open). */
  animatedIndex: SharedValue<number>;
}

export function SheetBackdrop({ sheetId, animatedIndex }: SheetBackdropProps): ReactElement | null {
  const isPreloading = useIsSheetPreloading();
  const activeSheet = useActiveSheet(sheetId);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: animatedIndex.get() + 1 }));
  if (isPreloading) return null;

  return (
    <Animated.View aria-hidden={!activeSheet} style={[StyleSheet.absoluteFill, fadeStyle]}>
      <Scrim onPress={activeSheet?.requestClose} />
    </Animated.View>
  );
}
