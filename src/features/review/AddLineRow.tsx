import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '../../ui/primitives/Icon';
import { PressableBase } from '../../ui/primitives/PressableBase';
import { Typography } from '../../ui/primitives/Typography';
import { layout } from '../../ui/theme/layout';
import { spacing } from '../../ui/theme/spacing';
import { useReviewActions } from './reviewStore';

export function AddLineRow(): ReactElement {
  const { addLine } = useReviewActions();
  return (
    <PressableBase label="Add a line" feedback="highlight" onPress={addLine} style={styles.row}>
      <Icon name="plus" size="lg" tone="accent" />
      <Typography variant="bodyStrong" tone="accent">
        Add a line
      </Typography>
    </PressableBase>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: layout.minRowHeight,
    paddingHorizontal: spacing.lg,
  },
});
