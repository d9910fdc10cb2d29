import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { toPercent } from '../../domain/outline/outline';
import type { AreaSummary } from '../../services/areas/areaQueries';
import { ProgressBar } from '../../ui/primitives/ProgressBar';
import { Typography } from '../../ui/primitives/Typography';
import { spacing } from '../../ui/theme/spacing';
import { MAX_HEADER_FONT_SCALE } from '../../ui/theme/textVariants';
import { useTheme } from '../../ui/theme/useTheme';
import { isLongAreaName } from '../areas';
import { AreaIcon } from '../tasks';

export function OutlineHeader({ summary }: { summary: AreaSummary }): ReactElement {
  const { area, openTaskCount, progress } = summary;
  const { foreground } = useTheme().areaColours[area.colour];
  return (
    <View style={styles.header}>
      <View style={styles.texts}>
        <View style={styles.title}>
          <AreaIcon area={area} size="xl" />
          <Typography
            role="heading"
            variant={isLongAreaName(area.name) ? 'title' : 'largeTitle'}
            maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
            style={styles.name}
          >
            {area.name}
          </Typography>
        </View>
        <Typography variant="bodySmall" tone="secondary">
          {openTaskCount} open ·{' '}
          <Typography variant="bodySmall" weight="semibold" colour={foreground}>
            {toPercent(progress)}%
          </Typography>
        </Typography>
      </View>
      <ProgressBar progress={progress} colour={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingBottom: spacing.md },
  // The counts move below a name that needs the whole line.
  texts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  title: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  name: { flexShrink: 1 },
});
