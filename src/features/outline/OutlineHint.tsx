import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Typography } from '../../ui/primitives/Typography';
import { spacing } from '../../ui/theme/spacing';

export function OutlineHint(): ReactElement {
  return (
    <Typography variant="caption" tone="secondary" align="center" style={styles.hint}>
      Hold a task for options. Drag it up or down to reorder, or sideways to nest.
    </Typography>
  );
}

const styles = StyleSheet.create({
  hint: { paddingVertical: spacing.lg, paddingHorizontal: 2 * spacing.xxl },
});
