import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { getBoard } from '../../domain/boards/boardCatalogue';
import { BoardThumbnail } from '../../ui/illustrations/board/BoardThumbnail';
import { CoinIcon } from '../../ui/illustrations/CoinIcon';
import { Icon } from '../../ui/primitives/Icon';
import { Typography } from '../../ui/primitives/Typography';
import { createThemedStyles } from '../../ui/theme/createThemedStyles';
import { layout } from '../../ui/theme/layout';
import { motion } from '../../ui/theme/motion';
import { radii } from '../../ui/theme/radii';
import { spacing } from '../../ui/theme/spacing';
import { MAX_HEADER_FONT_SCALE } from '../../ui/theme/textVariants';
import { UserAvatar } from '../avatar';
import type { Celebration } from './describeMilestones';

const PICTURE_SIZE = 76;
const AVATAR_SIZE = 66;
const INITIAL_SCALE = 0.8;
const TEXT_PROPS = { maxFontSizeMultiplier: MAX_HEADER_FONT_SCALE };

export function CelebrationCard({
  title,
  message,
  boardId,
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
      <View style={styles.picture}>
        {boardId !== null && (
          <View style={StyleSheet.absoluteFill}>
            <BoardThumbnail board={getBoard(boardId)} width={PICTURE_SIZE} height={PICTURE_SIZE} />
          </View>
        )}
        <UserAvatar expression="happy" size={AVATAR_SIZE} />
      </View>
      <View style={styles.texts}>
        <Typography variant="subheading" weight="bold" {...TEXT_PROPS}>
          {title}
        </Typography>
        <Typography variant="caption" tone="secondary" {...TEXT_PROPS}>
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
    borderWidth: layout.borderWidth,
    borderColor: colours.border,
    backgroundColor: colours.surface,
    boxShadow: shadows.overlay,
  },
  picture: {
    width: PICTURE_SIZE,
    height: PICTURE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.md,
    backgroundColor: colours.accentContainer,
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
