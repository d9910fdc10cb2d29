import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { type CSSAnimationProperties, useReducedMotion } from 'react-native-reanimated';
import { DecorativeSvg } from '../../ui/illustrations/DecorativeSvg';
import { PALETTE } from '../../ui/illustrations/illustrationPalette';
import { HandwrittenPage } from '../../ui/illustrations/spot/HandwrittenPage';
import { createThemedStyles } from '../../ui/theme/createThemedStyles';
import { radii } from '../../ui/theme/radii';
import { spacing } from '../../ui/theme/spacing';
import { useTheme } from '../../ui/theme/useTheme';
import { CornerBrackets } from './CornerBrackets';

/** `HandwrittenPage` with its shadow, drawn at twice its size. */
const PAGE = { width: 168, height: 224, viewBox: '0 0 84 112' };
const ROW_HEIGHT = 32;
const ROW_TOPS = [23, 63, 103, 143];
const SCAN_LINE_HEIGHT = 3;
const SWEEP_DURATION_MS = 2000;

const LOOP = {
  animationDuration: SWEEP_DURATION_MS,
  animationIterationCount: 'infinite',
  animationTimingFunction: 'linear',
} as const;

const SCAN_LINE_ANIMATION: CSSAnimationProperties = {
  ...LOOP,
  animationName: {
    from: { opacity: 0, transform: [{ translateY: 0 }] },
    '10%': { opacity: 1 },
    '85%': { opacity: 1 },
    to: { opacity: 0, transform: [{ translateY: PAGE.height }] },
  },
};

const HIGHLIGHT_ANIMATION: CSSAnimationProperties = {
  ...LOOP,
  animationName: { from: { opacity: 0 }, '12%': { opacity: 0.4 }, '65%': { opacity: 0 }, to: { opacity: 0 } },
};

/** Highlights each row of a page in turn. It runs on the UI thread, so it continues while JavaScript is busy. */
export function RecognitionAnimation(): ReactElement {
  const styles = useStyles();
  const { colours } = useTheme();
  const isMotionReduced = useReducedMotion();
  return (
    <View accessible role="progressbar" aria-label="Reading your list" style={styles.frame}>
      <CornerBrackets colour={colours.accentForeground} />
      <View>
        <DecorativeSvg {...PAGE}>
          <HandwrittenPage />
        </DecorativeSvg>
        {ROW_TOPS.map((top) => (
          <Animated.View
            key={top}
            style={[
              styles.highlight,
              HIGHLIGHT_ANIMATION,
              { top, animationDelay: (top / PAGE.height) * SWEEP_DURATION_MS },
            ]}
          />
        ))}
        {!isMotionReduced && <Animated.View style={[styles.scanLine, SCAN_LINE_ANIMATION]} />}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colours }) => ({
  frame: { padding: spacing.xl, borderRadius: radii.xl, backgroundColor: colours.accentContainer },
  highlight: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.lg,
    height: ROW_HEIGHT,
    borderRadius: radii.sm,
    opacity: 0,
    backgroundColor: PALETTE.greenLight,
  },
  scanLine: {
    position: 'absolute',
    top: 0,
    left: -spacing.md,
    right: -spacing.md,
    height: SCAN_LINE_HEIGHT,
    borderRadius: radii.pill,
    backgroundColor: colours.progressFill,
    boxShadow: `0 0 14px 3px ${PALETTE.greenLight}`,
  },
}));
