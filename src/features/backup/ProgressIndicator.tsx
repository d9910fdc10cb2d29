import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { type StoreApi, useStore } from 'zustand';
import { ProgressBar } from '../../ui/primitives/ProgressBar';
import { Typography } from '../../ui/primitives/Typography';
import { spacing } from '../../ui/theme/spacing';

interface ProgressIndicatorProps {
  label: string;
  /** Holds a whole percentage, from 0 to 100. */
  percentStore: StoreApi<number>;
}

export function ProgressIndicator({ label, percentStore }: ProgressIndicatorProps): ReactElement {
  const percent = useStore(percentStore);
  return (
    <View style={styles.indicator}>
      <ProgressBar progress={percent / 100} label={label} />
      <Typography aria-hidden variant="label" tone="secondary" align="center">
        {percent}%
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({ indicator: { gap: spacing.sm } });
