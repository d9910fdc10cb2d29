import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from '../../ui/primitives/ProgressBar';
import { Typography } from '../../ui/primitives/Typography';
import { spacing } from '../../ui/theme/spacing';

interface MomentumPartMeterProps {
  label: string;
  points: number;
  maxPoints: number;
}

/** One part of the score, as wide as its share of the maximum. */
export function MomentumPartMeter({ label, points, maxPoints }: MomentumPartMeterProps): ReactElement {
  return (
    <View style={{ flexGrow: maxPoints }}>
      <ProgressBar progress={points / maxPoints} style={styles.bar} />
      <Typography variant="footnote" tone="secondary">
        {label}
      </Typography>
      <Typography variant="caption" tone="secondary">
        <Typography variant="caption" weight="semibold">
          {points}
        </Typography>
        /{maxPoints}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({ bar: { marginBottom: spacing.xs } });
