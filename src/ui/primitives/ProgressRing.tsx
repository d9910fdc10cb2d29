import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps, useDerivedValue, withTiming } from 'react-native-reanimated';
import { Circle, Svg } from 'react-native-svg';
import { motion } from '../theme/motion';
import { useTheme } from '../theme/useTheme';
import { getProgressAccessibilityProps } from './getProgressAccessibilityProps';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

interface ProgressRingProps {
  /** From 0 to 1. */
  progress: number;
  size: number;
  strokeWidth: number;
  /** Omit when nearby text states the value. */
  label?: string;
  colour?: string;
  trackColour?: string;
  /** Centred in the ring, whose size is fixed: limit text with `maxFontSizeMultiplier`. */
  children?: ReactNode;
}

export function ProgressRing({
  progress,
  size,
  strokeWidth,
  label,
  colour,
  trackColour,
  children,
}: ProgressRingProps): ReactElement {
  const { colours } = useTheme();
  const radius = (size - strokeWidth) / 2;
  const circumference = 2 * Math.PI * radius;
  const circleProps = { cx: size / 2, cy: size / 2, r: radius, strokeWidth, fill: 'none' };

  const animatedProgress = useDerivedValue(() =>
    withTiming(progress, { duration: motion.progressDurationMs }),
  );
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - animatedProgress.get()),
    // The round cap would draw a dot at 0.
    strokeOpacity: animatedProgress.get() > 0 ? 1 : 0,
  }));

  return (
    <View
      {...getProgressAccessibilityProps(progress, label)}
      style={[styles.ring, { width: size, height: size }]}
    >
      <View aria-hidden style={styles.drawing}>
        <Svg width={size} height={size}>
          <Circle {...circleProps} stroke={trackColour ?? colours.progressTrack} />
          <AnimatedCircle
            {...circleProps}
            animatedProps={arcProps}
            stroke={colour ?? colours.progressFill}
            strokeDasharray={circumference}
            strokeLinecap="round"
          />
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  drawing: { position: 'absolute', inset: 0, transform: [{ rotate: '-90deg' }] },
});
