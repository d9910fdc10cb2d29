import { daysInWeek } from 'date-fns/constants';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { Card } from '../../ui/primitives/Card';
import { layout } from '../../ui/theme/layout';
import { spacing } from '../../ui/theme/spacing';

const SIDE_INSET = spacing.gutter + layout.borderWidth + spacing.sm;
const MIN_SCREEN_WIDTH = daysInWeek * layout.minTouchTarget + 2 * SIDE_INSET;

/** Below `MIN_SCREEN_WIDTH` the card spans the screen, so that each day is a full touch target. */
export function HeatmapCard({ children }: { children: ReactNode }): ReactElement {
  const isFullWidth = useSafeAreaFrame().width < MIN_SCREEN_WIDTH;
  return <Card style={[styles.card, isFullWidth && styles.fullWidthCard]}>{children}</Card>;
}

const styles = StyleSheet.create({
  card: { padding: spacing.sm },
  fullWidthCard: {
    marginHorizontal: -spacing.gutter,
    paddingHorizontal: spacing.xs,
    borderRadius: 0,
    borderLeftWidth: 0,
    borderRightWidth: 0,
  },
});
