import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { createThemedStyles } from '../theme/createThemedStyles';
import { layout } from '../theme/layout';
import { radii } from '../theme/radii';
import { spacing } from '../theme/spacing';

export function Card({ style, ...viewProps }: ViewProps): ReactElement {
  const styles = useStyles();
  return <View {...viewProps} style={[styles.card, style]} />;
}

const useStyles = createThemedStyles(({ colours }) => ({
  card: {
    padding: spacing.lg,
    borderRadius: radii.xl,
    borderWidth: layout.borderWidth,
    borderColor: colours.border,
    backgroundColor: colours.surface,
  },
}));
