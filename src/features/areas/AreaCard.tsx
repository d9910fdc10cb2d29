import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { toPercent } from '../../domain/outline/outline';
import type { AreaSummary } from '../../services/areas/areaQueries';
import { Icon } from '../../ui/primitives/Icon';
import { PressableBase } from '../../ui/primitives/PressableBase';
import { ProgressRing } from '../../ui/primitives/ProgressRing';
import { Typography } from '../../ui/primitives/Typography';
import { layout } from '../../ui/theme/layout';
import { radii } from '../../ui/theme/radii';
import { spacing } from '../../ui/theme/spacing';
import { useTheme } from '../../ui/theme/useTheme';
import { isLongAreaName } from './isLongAreaName';
import { formatNextTasks, NextTasksPreview } from './NextTasksPreview';

const RING_SIZE = 48;
const RING_STROKE_WIDTH = 4;
const MENU_ACTIONS = [{ name: 'Area options', label: 'Area options' }];

interface AreaCardProps {
  summary: AreaSummary;
  onPress: () => void;
  onOpenMenu: () => void;
}

export function AreaCard({ summary, onPress, onOpenMenu }: AreaCardProps): ReactElement {
  const { colours, areaColours } = useTheme();
  const { area, openTaskCount, progress, nextTasks } = summary;
  const { cardFront, cardBack } = areaColours[area.colour];
  const percent = toPercent(progress);
  return (
    <PressableBase
      label={`${area.name}, ${openTaskCount} open, ${percent}%, ${formatNextTasks(nextTasks)}`}
      onPress={onPress}
      onLongPress={onOpenMenu}
      accessibilityActions={MENU_ACTIONS}
      onAccessibilityAction={onOpenMenu}
      style={styles.card}
    >
      <View style={[styles.tab, { backgroundColor: cardBack }]} />
      <View style={[styles.front, { backgroundColor: cardFront, borderColor: colours.areaCardTrack }]}>
        <View>
          <Typography
            variant={isLongAreaName(area.name) ? 'label' : 'subheading'}
            weight="semibold"
            colour={colours.onAreaCard}
          >
            {area.name}
          </Typography>
          <Typography variant="caption" colour={colours.onAreaCard}>
            {openTaskCount} open
          </Typography>
        </View>
        <View style={styles.iconRow}>
          <Icon name={area.icon} size="lg" colour={colours.onAreaCard} />
          <ProgressRing
            progress={progress}
            size={RING_SIZE}
            strokeWidth={RING_STROKE_WIDTH}
            colour={colours.onAreaCard}
            trackColour={colours.areaCardTrack}
          >
            <Typography
              variant="footnote"
              weight="semibold"
              colour={colours.onAreaCard}
              allowFontScaling={false}
            >
              {percent}%
            </Typography>
          </ProgressRing>
        </View>
      </View>
      <View style={[styles.back, { backgroundColor: cardBack }]}>
        <NextTasksPreview tasks={nextTasks} />
      </View>
    </PressableBase>
  );
}

const styles = StyleSheet.create({
  // The children are in the order of the spoken label, which is drawn from the bottom up.
  card: { flexGrow: 1, flexDirection: 'column-reverse', paddingTop: spacing.md },
  tab: {
    position: 'absolute',
    top: 0,
    width: '45%',
    height: spacing.xxxl,
    borderTopLeftRadius: radii.lg,
    borderTopRightRadius: radii.lg,
  },
  back: {
    marginBottom: -radii.xl,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.sm,
    borderTopLeftRadius: radii.lg,
    borderTopRightRadius: radii.lg,
  },
  front: {
    flexGrow: 1,
    flexDirection: 'column-reverse',
    zIndex: 1,
    padding: spacing.md,
    borderRadius: radii.xl,
    borderTopWidth: layout.borderWidth,
  },
  iconRow: { flexGrow: 1, flexDirection: 'row', alignItems: 'flex-start', justifyContent: 'space-between' },
});
