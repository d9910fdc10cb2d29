import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { getLevel, XP_PER_LEVEL } from '../../domain/rewards/Progress';
import { useElementSize } from '../../ui/illustrations/board/useElementSize';
import { ProgressBar } from '../../ui/primitives/ProgressBar';
import { Typography } from '../../ui/primitives/Typography';
import { createThemedStyles } from '../../ui/theme/createThemedStyles';
import { layout } from '../../ui/theme/layout';
import { radii } from '../../ui/theme/radii';
import { spacing } from '../../ui/theme/spacing';
import { MAX_HEADER_FONT_SCALE } from '../../ui/theme/textVariants';

const BADGE_SIZE = 34;
/** At the default text size. A narrower meter leaves the level to its badge and shows only the XP total. */
const MIN_FULL_LABELS_WIDTH = 210;
/** Above this level, the XP target has five digits, which the full labels have no room for. */
const MAX_FULL_LABELS_LEVEL = 98;
const TEXT_PROPS = { maxFontSizeMultiplier: MAX_HEADER_FONT_SCALE, numberOfLines: 1 };

export function LevelMeter({ xp }: { xp: number }): ReactElement {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const [size, handleLayout] = useElementSize();
  const level = getLevel(xp);
  const hasFullLabels = size.width >= MIN_FULL_LABELS_WIDTH * fontScale && level <= MAX_FULL_LABELS_LEVEL;
  const xpText = xp.toLocaleString('en');
  const nextLevelXpText = ((level + 1) * XP_PER_LEVEL).toLocaleString('en');
  return (
    <View
      accessible
      role="img"
      aria-label={`Level ${level}, ${xpText} of ${nextLevelXpText} XP`}
      onLayout={handleLayout}
      style={styles.meter}
    >
      <View style={styles.badge}>
        <Typography variant="bodyStrong" tone="onAccent" {...TEXT_PROPS}>
          {level}
        </Typography>
      </View>
      <View style={styles.details}>
        <View style={styles.labels}>
          <Typography variant="footnote" weight="semibold" {...TEXT_PROPS}>
            {hasFullLabels ? `Level ${level}` : `${xpText} XP`}
          </Typography>
          {hasFullLabels && (
            <Typography
              variant="footnote"
              tone="secondary"
              align="right"
              adjustsFontSizeToFit
              style={styles.xp}
              {...TEXT_PROPS}
            >
              {xpText} / {nextLevelXpText} XP
            </Typography>
          )}
        </View>
        <ProgressBar progress={(xp % XP_PER_LEVEL) / XP_PER_LEVEL} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colours, shadows }) => ({
  meter: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.xs,
    paddingRight: spacing.md,
    borderRadius: radii.pill,
    borderWidth: layout.borderWidth,
    borderColor: colours.border,
    backgroundColor: colours.surface,
    boxShadow: shadows.floating,
  },
  badge: {
    minWidth: BADGE_SIZE,
    height: BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colours.accent,
  },
  details: { flex: 1, gap: spacing.xs },
  labels: { flexDirection: 'row', gap: spacing.xs },
  xp: { flex: 1 },
}));
