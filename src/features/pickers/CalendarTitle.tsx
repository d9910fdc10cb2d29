import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { formatIsoDate } from '../../domain/dates/dateLabels';
import type { IsoDate } from '../../domain/dates/isoDate';
import { Icon } from '../../ui/primitives/Icon';
import { PressableBase } from '../../ui/primitives/PressableBase';
import { Typography } from '../../ui/primitives/Typography';
import { spacing } from '../../ui/theme/spacing';
import { MAX_HEADER_FONT_SCALE } from '../../ui/theme/textVariants';

export interface CalendarTitleProps {
  /** A date in the month that the title names. */
  date: IsoDate;
  unit: 'week' | 'month';
  /** Makes the title a button that switches to the other unit. */
  onToggleUnit?: () => void;
}

export function CalendarTitle({ date, unit, onToggleUnit }: CalendarTitleProps): ReactElement {
  const title = formatIsoDate(date, 'MMMM yyyy');
  const isMonth = unit === 'month';
  if (!onToggleUnit) {
    return (
      <Typography role="heading" variant="subheading" maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}>
        {title}
      </Typography>
    );
  }
  return (
    <PressableBase
      label={`${title}, show ${isMonth ? 'week' : 'month'}`}
      aria-expanded={isMonth}
      onPress={onToggleUnit}
      style={styles.button}
    >
      <Typography variant="subheading" maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE} style={styles.text}>
        {title}
      </Typography>
      <Icon name={isMonth ? 'chevron-up' : 'chevron-down'} tone="accent" />
    </PressableBase>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  text: { flexShrink: 1 },
});
