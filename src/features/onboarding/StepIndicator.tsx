import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../ui/theme/createThemedStyles';
import { radii } from '../../ui/theme/radii';
import { spacing } from '../../ui/theme/spacing';

const STEP_COUNT = 3;

export function StepIndicator({ stepIndex }: { stepIndex: number }): ReactElement {
  const styles = useStyles();
  return (
    <View accessible role="img" aria-label={`Step ${stepIndex + 1} of ${STEP_COUNT}`} style={styles.row}>
      {Array.from({ length: STEP_COUNT }, (_, index) => (
        <View key={index} style={[styles.dot, index === stepIndex && styles.currentDot]} />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colours }) => ({
  row: {
    flexDirection: 'row',
    alignSelf: 'flex-start',
    gap: spacing.sm,
    marginTop: spacing.xs,
    marginBottom: spacing.md,
  },
  dot: {
    width: spacing.sm,
    height: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colours.controlBorder,
  },
  currentDot: { width: spacing.xxl, backgroundColor: colours.accent },
}));
