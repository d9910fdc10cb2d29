import type { ReactElement } from 'react';
import { View } from 'react-native';
import { WEEKDAYS, type Weekday } from '../../domain/recurrence/RepeatRule';
import { WEEKDAY_LABELS } from '../../domain/tasks/taskLabels';
import { PressableBase } from '../../ui/primitives/PressableBase';
import { Typography } from '../../ui/primitives/Typography';
import { createThemedStyles } from '../../ui/theme/createThemedStyles';
import { layout } from '../../ui/theme/layout';
import { radii } from '../../ui/theme/radii';
import { spacing } from '../../ui/theme/spacing';
import { MAX_HEADER_FONT_SCALE } from '../../ui/theme/textVariants';
import { useOrderedWeekdays } from './useOrderedWeekdays';

const CIRCLE_DIAMETER = layout.minTouchTarget - spacing.xs;

interface WeekdaySelectorProps {
  weekdays: readonly Weekday[];
  onChange: (weekdays: Weekday[]) => void;
}

export function WeekdaySelector({ weekdays, onChange }: WeekdaySelectorProps): ReactElement {
  const styles = useStyles();
  const orderedWeekdays = useOrderedWeekdays();

  function setSelected(changedWeekday: Weekday, isSelected: boolean): void {
    onChange(
      WEEKDAYS.filter((weekday) => (weekday === changedWeekday ? isSelected : weekdays.includes(weekday))),
    );
  }

  return (
    <View style={styles.row}>
      {orderedWeekdays.map((weekday) => {
        const isSelected = weekdays.includes(weekday);
        return (
          <PressableBase
            key={weekday}
            label={WEEKDAY_LABELS[weekday]}
            role="checkbox"
            aria-checked={isSelected}
            onPress={() => setSelected(weekday, !isSelected)}
            style={styles.centred}
          >
            <View style={[styles.centred, styles.circle, isSelected && styles.selected]}>
              <Typography
                variant="caption"
                weight="semibold"
                tone={isSelected ? 'onAccent' : 'primary'}
                maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
              >
                {WEEKDAY_LABELS[weekday]}
              </Typography>
            </View>
          </PressableBase>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colours }) => ({
  // Seven touch targets need part of the gutters on the narrowest phones.
  row: { flexDirection: 'row', justifyContent: 'space-evenly', marginHorizontal: -spacing.md },
  centred: { alignItems: 'center', justifyContent: 'center' },
  circle: {
    width: CIRCLE_DIAMETER,
    height: CIRCLE_DIAMETER,
    borderRadius: radii.pill,
    backgroundColor: colours.surfaceRaised,
  },
  selected: { backgroundColor: colours.accent },
}));
