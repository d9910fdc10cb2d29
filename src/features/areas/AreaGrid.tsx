import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Area } from '../../domain/areas/Area';
import type { AreaSummary } from '../../services/areas/areaQueries';
import { spacing } from '../../ui/theme/spacing';
import { useIsTextLarge } from '../../ui/theme/useIsTextLarge';
import { AreaCard } from './AreaCard';
import { AreaMenu } from './AreaMenu';

const CELL_PADDING = spacing.md / 2;

interface AreaGridProps {
  summaries: readonly AreaSummary[];
  onOpenArea: (areaId: string) => void;
}

export function AreaGrid({ summaries, onOpenArea }: AreaGridProps): ReactElement {
  const [menuArea, setMenuArea] = useState<Area | null>(null);
  const width = useIsTextLarge() ? '100%' : '50%';
  return (
    <View style={styles.grid}>
      {summaries.map((summary) => (
        <View key={summary.area.id} style={[styles.cell, { width }]}>
          <AreaCard
            summary={summary}
            onPress={() => onOpenArea(summary.area.id)}
            onOpenMenu={() => setMenuArea(summary.area)}
          />
        </View>
      ))}
      <AreaMenu area={menuArea} onClose={() => setMenuArea(null)} />
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.lg,
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.gutter - CELL_PADDING,
  },
  cell: { paddingHorizontal: CELL_PADDING },
});
