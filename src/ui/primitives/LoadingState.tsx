import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import Animated, { type CSSAnimationProperties } from 'react-native-reanimated';
import { motion } from '../theme/motion';
import { spacing } from '../theme/spacing';
import { useTheme } from '../theme/useTheme';

const SPINNER_DELAY_MS = 300;

const DELAYED_FADE_IN: CSSAnimationProperties = {
  animationName: { from: { opacity: 0 }, to: { opacity: 1 } },
  animationDelay: SPINNER_DELAY_MS,
  animationDuration: motion.fadeDurationMs,
  animationFillMode: 'both',
};

/** Stays invisible at first, so a fast read never flashes a spinner. */
export function LoadingState({ label = 'Loading' }: { label?: string }): ReactElement {
  const { colours } = useTheme();
  return (
    <Animated.View accessible role="progressbar" aria-label={label} style={[styles.state, DELAYED_FADE_IN]}>
      <ActivityIndicator aria-hidden size="large" color={colours.accentForeground} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.xxxl },
});
