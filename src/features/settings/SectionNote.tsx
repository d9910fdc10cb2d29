import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Typography } from '../../ui/primitives/Typography';
import { spacing } from '../../ui/theme/spacing';

export function SectionNote({ text }: { text: string }): ReactElement {
  return (
    <Typography variant="caption" tone="secondary" style={styles.note}>
      {text}
    </Typography>
  );
}

const styles = StyleSheet.create({ note: { paddingTop: spacing.sm, paddingHorizontal: spacing.xs } });
