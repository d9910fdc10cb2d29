import { type ReactElement, useId } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { DecorativeSvg } from '../ui/illustrations/DecorativeSvg';
import { useTabBarClearance } from '../ui/theme/useTabBarClearance';
import { useTheme } from '../ui/theme/useTheme';

/** Fades out the list rows that scroll behind the tab bar. */
export function TabBarBackdrop(): ReactElement {
  const { colours } = useTheme();
  const { width } = useSafeAreaFrame();
  const height = useTabBarClearance();
  const gradientId = useId();
  return (
    <DecorativeSvg width={width} height={height} style={styles.backdrop}>
      <Defs>
        <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={colours.background} stopOpacity={0} />
          <Stop offset={0.2} stopColor={colours.background} />
        </LinearGradient>
      </Defs>
      <Rect width={width} height={height} fill={`url(#${gradientId})`} />
    </DecorativeSvg>
  );
}

const styles = StyleSheet.create({ backdrop: { position: 'absolute', left: 0, bottom: 0 } });
