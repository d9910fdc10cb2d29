import type { ReactElement } from 'react';
import { View } from 'react-native';
import { formatIsoDate } from '../../domain/dates/dateLabels';
import { MAX_MOMENTUM } from '../../domain/momentum/momentum';
import type { WeeklyAverage } from '../../domain/momentum/momentumHistory';
import { Card } from '../../ui/primitives/Card';
import { Typography } from '../../ui/primitives/Typography';
import { createThemedStyles } from '../../ui/theme/createThemedStyles';
import { radii } from '../../ui/theme/radii';
import { spacing } from '../../ui/theme/spacing';
import { MAX_HEADER_FONT_SCALE } from '../../ui/theme/textVariants';

const BAR_WIDTH = 24;
const TRACK_HEIGHT = 80;

export function WeeklyAverageChart({ weeks }: { weeks: readonly WeeklyAverage[] }): ReactElement {
  const styles = useStyles();
  return (
    <Card style={styles.chart}>
      {weeks.map((week) => (
        <WeekColumn key={week.startDate} week={week} isLatest={week === weeks.at(-1)} />
      ))}
    </Card>
  );
}

function WeekColumn({ week, isLatest }: { week: WeeklyAverage; isLatest: boolean }): ReactElement {
  const styles = useStyles();
  const { startDate, average } = week;
  const description = average === null ? 'no scores' : `average ${average}`;
  const height = (TRACK_HEIGHT * (average ?? 0)) / MAX_MOMENTUM;
  return (
    <View
      accessible
      role="img"
      aria-label={`Week of ${formatIsoDate(startDate, 'd MMMM')}, ${description}`}
      style={styles.column}
    >
      <Typography
        variant="label"
        weight="semibold"
        tone={average === null ? 'secondary' : 'primary'}
        maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
      >
        {average ?? '–'}
      </Typography>
      <View style={styles.track}>
        <View style={[styles.bar, isLatest && styles.latestBar, { height }]} />
      </View>
      <Typography
        variant="footnote"
        tone="secondary"
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
      >
        {formatIsoDate(startDate, 'd MMM')}
      </Typography>
    </View>
  );
}

const useStyles = createThemedStyles(({ colours }) => ({
  chart: { flexDirection: 'row', paddingHorizontal: spacing.sm },
  column: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', gap: spacing.xs },
  track: {
    justifyContent: 'flex-end',
    width: BAR_WIDTH,
    height: TRACK_HEIGHT,
    overflow: 'hidden',
    borderRadius: radii.sm,
    backgroundColor: colours.surfaceRaised,
  },
  bar: { borderRadius: radii.sm, backgroundColor: colours.progressFillMuted },
  latestBar: { backgroundColor: colours.progressFill },
}));
