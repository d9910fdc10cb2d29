import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatClockTime, formatRelativeDate } from '../../domain/dates/dateLabels';
import { formatReminderOffset, formatRepeatRule, PRIORITY_LABELS } from '../../domain/tasks/taskLabels';
import { spacing } from '../../ui/theme/spacing';
import { useSession } from '../session';
import { QuickAddChip, type QuickAddChipProps } from './QuickAddChip';
import type { DraftState } from './useQuickAddDraft';

const CHIPS = [
  { name: 'date', label: 'Date', icon: 'calendar' },
  { name: 'time', label: 'Time', icon: 'clock' },
  { name: 'priority', label: 'Priority', icon: 'flag' },
  { name: 'reminder', label: 'Reminder', icon: 'bell' },
  { name: 'repeat', label: 'Repeat', icon: 'repeat' },
  { name: 'parent', label: 'Parent', icon: 'corner-down-right' },
] as const;

interface QuickAddChipsProps extends Pick<QuickAddChipProps, 'onOpen' | 'onRemove'> {
  draft: DraftState;
}

export function QuickAddChips({ draft, onOpen, onRemove }: QuickAddChipsProps): ReactElement {
  const today = useSession((state) => state.today);
  const uses24HourClock = useSession((state) => state.calendarPreferences.uses24HourClock);
  const { dueDate, dueTime, priority, reminderOffsetMin, repeatRule } = draft.task;
  const values = {
    date: dueDate === null ? null : formatRelativeDate(dueDate, today),
    time: dueTime === null ? null : formatClockTime(dueTime, uses24HourClock),
    priority: priority === 'none' ? null : PRIORITY_LABELS[priority],
    reminder: reminderOffsetMin === null ? null : formatReminderOffset(reminderOffsetMin),
    repeat: repeatRule === null ? null : formatRepeatRule(repeatRule),
    parent: draft.parentTitle,
  };
  return (
    <View style={styles.chips}>
      {CHIPS.map((chip) => (
        <QuickAddChip
          key={chip.name}
          {...chip}
          value={values[chip.name]}
          onOpen={onOpen}
          onRemove={onRemove}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
