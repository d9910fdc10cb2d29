import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { spacing } from '../theme/spacing';
import { Typography } from './Typography';

interface SectionLabelProps {
  label: string;
  trailingLabel?: string;
  style?: StyleProp<ViewStyle>;
}

/** Includes the space above and below it. */
export function SectionLabel({ label, trailingLabel, style }: SectionLabelProps): ReactElement {
  return (
    <View style={[styles.row, style]}>
      <Typography role="heading" variant="overline" tone="secondary" style={styles.label}>
        {label}
      </Typography>
      {trailingLabel !== undefined && (
        <Typography variant="overline" tone="secondary">
          {trailingLabel}
        </Typography>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingTop: spacing.xl,
    paddingBottom: spacing.sm,
    paddingHorizontal: spacing.xs,
  },
  label: { flex: 1 },
});
