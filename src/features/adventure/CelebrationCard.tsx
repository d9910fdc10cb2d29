import { type ReactElement, useEffect } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { CoinIcon } from '../../ui/illustrations/CoinIcon';
import { Icon } from '../../ui/primitives/Icon';
import { Typography } from '../../ui/primitives/Typography';
import { createThemedStyles } from '../../ui/theme/createThemedStyles';
import { motion } from '../../ui/theme/motion';
import { radii } from '../../ui/theme/radii';
import { spacing } from '../../ui/theme/spacing';
import { MAX_HEADER_FONT_SCALE } from '../../ui/theme/textVariants';
import { CelebrationIllustration } from './CelebrationIllustration';
import type { Celebration } from './describeMilestones';

const INITIAL_SCALE = 0.8;
const TEXT_PROPS = { maxFontSizeMultiplier: MAX_HEADER_FONT_SCALE };

export function CelebrationCard({
  title,
  message,
  finishedBoardId,
  coins,
  additionalLevel,
}: Celebration): ReactElement {
  const styles = useStyles();
  const scale = useSharedValue(INITIAL_SCALE);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  // With reduced motion, `withSpring` ends at once.
  useEffect(() => scale.set(withSpring(1, motion.bouncySpring)), [scale]);

  return (
    <Animated.View style={[styles.card, scaleStyle]}>
      <CelebrationIllustration finishedBoardId={finishedBoardId} />
      <View style={styles.texts}>
        <Typography variant="subheading" weight="bold" tone="onAccent" {...TEXT_PROPS}>
          {title}
        </Typography>
        <Typography variant="caption" tone="onAccent" {...TEXT_PROPS}>
          {message}
        </Typography>
        <View style={styles.badges}>
          {coins > 0 && (
            <View style={[styles.badge, styles.coinBadge]}>
              <CoinIcon />
              <Typography variant="caption" weight="semibold" tone="warning" {...TEXT_PROPS}>
                +{coins} coins
              </Typography>
            </View>
          )}
          {additionalLevel !== null && (
            <View style={[styles.badge, styles.levelBadge]}>
              <Icon name="chevrons-up" size="sm" tone="accent" />
              <Typography variant="caption" weight="semibold" tone="accent" {...TEXT_PROPS}>
                Level {additionalLevel}
              </Typography>
            </View>
          )}
        </View>
      </View>
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colours, shadows }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.xl,
    backgroundColor: colours.accent,
    boxShadow: shadows.overlay,
  },
  texts: { flex: 1 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xs },
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    marginTop: spacing.xs,
    padding: spacing.xs,
    paddingRight: spacing.sm,
    borderRadius: radii.pill,
  },
  coinBadge: { backgroundColor: colours.warningContainer },
  levelBadge: { backgroundColor: colours.accentContainer },
}));
