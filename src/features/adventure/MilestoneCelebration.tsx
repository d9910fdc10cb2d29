import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import Animated, { FadeOut, useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { motion } from '../../ui/theme/motion';
import { spacing } from '../../ui/theme/spacing';
import { CelebrationCard } from './CelebrationCard';
import { Confetti } from './Confetti';
import { describeMilestones, formatAnnouncement } from './describeMilestones';
import { useRecentMilestones } from './useRecentMilestones';

/** The Undo toast of the same completion is announced first, and would otherwise interrupt this. */
const ANNOUNCEMENT_DELAY_MS = 1200;
const EXITING_ANIMATION = FadeOut.duration(motion.fadeDurationMs);

/** Shows recent milestones at the top of the screen, away from toasts. Touches pass through it. */
export function MilestoneCelebration(): ReactElement | null {
  const top = useSafeAreaInsets().top + spacing.xs;
  const isMotionReduced = useReducedMotion();
  const celebration = describeMilestones(useRecentMilestones());
  const announcement = celebration && formatAnnouncement(celebration);

  useEffect(() => {
    if (announcement === null) return undefined;
    const timer = setTimeout(
      () => AccessibilityInfo.announceForAccessibility(announcement),
      ANNOUNCEMENT_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [announcement]);

  if (celebration === null) return null;
  return (
    <Animated.View key={announcement} exiting={EXITING_ANIMATION} style={[styles.celebration, { top }]}>
      <CelebrationCard {...celebration} />
      {!isMotionReduced && <Confetti />}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  celebration: { position: 'absolute', left: spacing.sm, right: spacing.sm, pointerEvents: 'none' },
});
