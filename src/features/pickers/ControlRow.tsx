import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../ui/theme/spacing';

/** Leaves room for the gaps between columns. */
const SHARED_WIDTH_PERCENT = 88;

interface ControlRowProps {
  /** Defaults to the number of controls. */
  columnCount?: number;
  children: ReactNode;
}

/** Stretches its controls to fill the width, and wraps them when large text no longer fits. */
export function ControlRow({ columnCount, children }: ControlRowProps): ReactElement {
  const controls = Children.toArray(children).filter(isValidElement);
  const minWidth = `${SHARED_WIDTH_PERCENT / (columnCount ?? controls.length)}%` as const;
  return (
    <View style={styles.row}>
      {controls.map((control) => (
        <View key={control.key} style={[styles.cell, { minWidth }]}>
          {control}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, rowGap: spacing.xs },
  cell: { flexGrow: 1, maxWidth: '100%' },
});
