import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../ui/theme/createThemedStyles';
import { radii } from '../../ui/theme/radii';
import { spacing } from '../../ui/theme/spacing';

/** A day gains a dot at each of these task counts. */
const DOT_THRESHOLDS = [1, 3, 6];

export function TaskCountDots({ taskCount }: { taskCount: number }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {DOT_THRESHOLDS.filter((threshold) => taskCount >= threshold).map((threshold) => (
        <View key={threshold} style={styles.dot} />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colours }) => ({
  row: { flexDirection: 'row', gap: spacing.xs / 2, height: spacing.xs, marginTop: spacing.xs },
  dot: { width: spacing.xs, borderRadius: radii.pill, backgroundColor: colours.accentForeground },
}));
