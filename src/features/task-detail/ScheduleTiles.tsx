import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatClockTime, formatRelativeDate } from '../../domain/dates/dateLabels';
import { isOverdue } from '../../domain/tasks/carry';
import { spacing } from '../../ui/theme/spacing';
import { DatePicker, TimePicker } from '../pickers';
import { useSession } from '../session';
import { ScheduleTile } from './ScheduleTile';
import type { TaskEditor } from './useTaskEditor';

export function ScheduleTiles({ task, saveEdits }: TaskEditor): ReactElement {
  const today = useSession((state) => state.today);
  const uses24HourClock = useSession((state) => state.calendarPreferences.uses24HourClock);
  const [openPicker, setOpenPicker] = useState<'date' | 'time' | null>(null);
  const closePicker = (): void => setOpenPicker(null);
  return (
    <View style={styles.tiles}>
      <ScheduleTile
        label="Date"
        icon="calendar"
        value={task.dueDate && formatRelativeDate(task.dueDate, today)}
        tone={isOverdue(task, today) ? 'warning' : 'primary'}
        onPress={() => setOpenPicker('date')}
      />
      <ScheduleTile
        label="Time"
        icon="clock"
        value={task.dueTime && formatClockTime(task.dueTime, uses24HourClock)}
        onPress={() => setOpenPicker('time')}
      />
      <DatePicker
        isOpen={openPicker === 'date'}
        onClose={closePicker}
        value={task.dueDate}
        onChange={(dueDate) => saveEdits({ dueDate })}
      />
      <TimePicker
        isOpen={openPicker === 'time'}
        onClose={closePicker}
        value={task.dueTime}
        onChange={(dueTime) => saveEdits({ dueTime })}
      />
    </View>
  );
}

const styles = StyleSheet.create({ tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md } });
