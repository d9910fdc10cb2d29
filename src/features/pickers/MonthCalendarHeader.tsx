import { addMonths } from 'date-fns/addMonths';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatIsoDate } from '../../domain/dates/dateLabels';
import { getMonthKey, parseIsoDate, toIsoDate, type MonthKey } from '../../domain/dates/isoDate';
import { WEEKDAY_LABELS } from '../../domain/tasks/taskLabels';
import { IconButton } from '../../ui/primitives/IconButton';
import { Typography } from '../../ui/primitives/Typography';
import { spacing } from '../../ui/theme/spacing';
import { MAX_HEADER_FONT_SCALE } from '../../ui/theme/textVariants';
import { useOrderedWeekdays } from './useOrderedWeekdays';

export interface MonthCalendarHeaderProps {
  monthKey: MonthKey;
  onMonthChange: (monthKey: MonthKey) => void;
  minMonthKey?: MonthKey;
  maxMonthKey?: MonthKey;
}

export function MonthCalendarHeader({
  monthKey,
  onMonthChange,
  minMonthKey,
  maxMonthKey,
}: MonthCalendarHeaderProps): ReactElement {
  const weekdays = useOrderedWeekdays();
  const firstDate = `${monthKey}-01`;

  function changeMonth(monthCount: number): void {
    onMonthChange(getMonthKey(toIsoDate(addMonths(parseIsoDate(firstDate), monthCount))));
  }

  return (
    <View>
      <View style={styles.titleRow}>
        <Typography
          role="heading"
          variant="subheading"
          maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
          style={styles.title}
        >
          {formatIsoDate(firstDate, 'MMMM yyyy')}
        </Typography>
        <IconButton
          icon="chevron-left"
          label="Previous month"
          variant="plain"
          isDisabled={minMonthKey !== undefined && monthKey <= minMonthKey}
          onPress={() => changeMonth(-1)}
        />
        <IconButton
          icon="chevron-right"
          label="Next month"
          variant="plain"
          isDisabled={maxMonthKey !== undefined && monthKey >= maxMonthKey}
          onPress={() => changeMonth(1)}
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
