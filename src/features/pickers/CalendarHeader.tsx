import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatIsoDate } from '../../domain/dates/dateLabels';
import type { IsoDate } from '../../domain/dates/isoDate';
import { WEEKDAY_LABELS } from '../../domain/tasks/taskLabels';
import { IconButton } from '../../ui/primitives/IconButton';
import { Typography } from '../../ui/primitives/Typography';
import { spacing } from '../../ui/theme/spacing';
import { MAX_HEADER_FONT_SCALE } from '../../ui/theme/textVariants';
import { useOrderedWeekdays } from './useOrderedWeekdays';

interface CalendarHeaderProps {
  /** A date in the month that the title names. */
  date: IsoDate;
  unit: 'week' | 'month';
  hasPrevious: boolean;
  hasNext: boolean;
  onStep: (unitCount: -1 | 1) => void;
}

export function CalendarHeader({
  date,
  unit,
  hasPrevious,
  hasNext,
  onStep,
}: CalendarHeaderProps): ReactElement {
  const weekdays = useOrderedWeekdays();
  return (
    <View>
      <View style={styles.titleRow}>
        <Typography
          role="heading"
          variant="subheading"
          maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
          style={styles.title}
        >
          {formatIsoDate(date, 'MMMM yyyy')}
        </Typography>
        <IconButton
          icon="chevron-left"
          label={`Previous ${unit}`}
          variant="plain"
          isDisabled={!hasPrevious}
          onPress={() => onStep(-1)}
        />
        <IconButton
          icon="chevron-right"
          label={`Next ${unit}`}
          variant="plain"
          isDisabled={!hasNext}
          onPress={() => onStep(1)}
        />
      </View>
      <View aria-hidden style={styles.weekdayRow}>
        {weekdays.map((weekday) => (
          <Typography
            key={weekday}
            variant="footnote"
            weight="medium"
            tone="secondary"
            align="center"
            maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
            style={styles.weekday}
          >
            {WEEKDAY_LABELS[weekday]}
          </Typography>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  titleRow: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1, paddingLeft: spacing.md },
  weekdayRow: { flexDirection: 'row', paddingVertical: spacing.xs },
  weekday: { flex: 1 },
});
