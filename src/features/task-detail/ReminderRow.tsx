import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { formatReminderOffset } from '../../domain/tasks/taskLabels';
import { ListRow } from '../../ui/primitives/ListRow';
import { spacing } from '../../ui/theme/spacing';
import { ReminderNotice, ReminderPicker, useReminderTimeFormatter } from '../pickers';
import { useReminderWarning } from '../tasks';
import type { TaskEditor } from './useTaskEditor';

export function ReminderRow({ task, saveEdits }: TaskEditor): ReactElement {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const formatReminderTime = useReminderTimeFormatter();
  const warning = useReminderWarning();
  const isActive = task.reminderOffsetMin !== null && task.status === 'open';
  return (
    <>
      <ListRow
        label="Reminder"
        icon="bell"
        emphasis="value"
        value={task.reminderOffsetMin === null ? 'None' : formatReminderOffset(task.reminderOffsetMin)}
        valueTone={isActive && warning !== null ? 'warning' : undefined}
        subtitle={isActive ? formatReminderTime(task) : undefined}
        hasChevron={false}
        onPress={() => setIsPickerOpen(true)}
      />
      {isActive && <ReminderNotice style={styles.notice} />}
      <ReminderPicker
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        value={task.reminderOffsetMin}
        schedule={task}
        onChange={(reminderOffsetMin) => saveEdits({ reminderOffsetMin })}
      />
    </>
  );
}

const styles = StyleSheet.create({ notice: { marginHorizontal: spacing.sm, marginBottom: spacing.sm } });
