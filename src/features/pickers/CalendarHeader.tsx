import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { WEEKDAY_LABELS } from '../../domain/tasks/taskLabels';
import { IconButton } from '../../ui/primitives/IconButton';
import { Typography } from '../../ui/primitives/Typography';
import { spacing } from '../../ui/theme/spacing';
import { MAX_HEADER_FONT_SCALE } from '../../ui/theme/textVariants';
import { CalendarTitle, type CalendarTitleProps } from './CalendarTitle';
import { useOrderedWeekdays } from './useOrderedWeekdays';

interface CalendarHeaderProps extends CalendarTitleProps {
  hasPrevious: boolean;
  hasNext: boolean;
  onStep: (unitCount: -1 | 1) => void;
}

export function CalendarHeader({
  hasPrevious,
  hasNext,
  onStep,
  ...titleProps
}: CalendarHeaderProps): ReactElement {
  const weekdays = useOrderedWeekdays();
  return (
    <View>
      <View style={styles.titleRow}>
        <View style={styles.title}>
          <CalendarTitle {...titleProps} />
        </View>
        <IconButton
          icon="chevron-left"
          label={`Previous ${titleProps.unit}`}
          variant="plain"
          isDisabled={!hasPrevious}
          onPress={() => onStep(-1)}
        />
        <IconButton
          icon="chevron-right"
          label={`Next ${titleProps.unit}`}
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
