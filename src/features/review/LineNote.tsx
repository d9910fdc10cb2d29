import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Typography } from '../../ui/primitives/Typography';
import { spacing } from '../../ui/theme/spacing';

export function LineNote({ children }: { children: ReactNode }): ReactElement {
  return (
    <Typography variant="caption" tone="secondary" style={styles.note}>
      {children}
    </Typography>
  );
}

const styles = StyleSheet.create({ note: { marginBottom: spacing.sm } });
