import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useReducedMotion, type CSSTransitionProperties } from 'react-native-reanimated';
import { createThemedStyles } from '../theme/createThemedStyles';
import { motion } from '../theme/motion';
import { radii } from '../theme/radii';
import { getProgressAccessibilityProps } from './getProgressAccessibilityProps';

const BAR_HEIGHT = 6;

const FILL_TRANSITION: CSSTransitionProperties = {
  transitionProperty: 'transform',
  transitionDuration: motion.progressDurationMs,
  transitionTimingFunction: 'ease-out',
};

interface ProgressBarProps {
  /** From 0 to 1. */
  progress: number;
  /** Omit when nearby text states the value. */
  label?: string;
  colour?: string;
  style?: StyleProp<ViewStyle>;
}

export function ProgressBar({ progress, label, colour, style }: ProgressBarProps): ReactElement {
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  const translateX = `${(progress - 1) * 100}%` as const;
  return (
    <View {...getProgressAccessibilityProps(progress, label)} style={[styles.track, style]}>
      <Animated.View
        style={[
          styles.fill,
          colour !== undefined && { backgroundColor: colour },
          !isMotionReduced && FILL_TRANSITION,
          { transform: [{ translateX }] },
        ]}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colours }) => ({
  track: {
    height: BAR_HEIGHT,
    overflow: 'hidden',
    borderRadius: radii.pill,
    backgroundColor: colours.progressTrack,
  },
  fill: { flex: 1, borderRadius: radii.pill, backgroundColor: colours.progressFill },
}));
