import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Typography } from '../../ui/primitives/Typography';
import { spacing } from '../../ui/theme/spacing';
import { useTheme } from '../../ui/theme/useTheme';
import { HEATMAP_BANDS } from './heatmapBands';

const SWATCH_SIZE = 12;
const SWATCH_RADIUS = 4;

/** Hidden from screen readers, because each day announces its own total. */
export function HeatmapLegend(): ReactElement {
  const { heatmapLevels } = useTheme();
  return (
    <View aria-hidden style={styles.legend}>
      {HEATMAP_BANDS.map(({ levelIndex, minTotal, maxTotal }) => (
        <View key={levelIndex} style={styles.band}>
          <View style={[styles.swatch, { backgroundColor: heatmapLevels[levelIndex].fill }]} />
          <Typography variant="footnote" tone="secondary">
            {minTotal === maxTotal ? minTotal : `${minTotal}–${maxTotal}`}
          </Typography>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-evenly',
    gap: spacing.xs,
    paddingVertical: spacing.sm,
  },
  band: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  swatch: { width: SWATCH_SIZE, height: SWATCH_SIZE, borderRadius: SWATCH_RADIUS },
});
