import { daysInWeek, minutesInDay, minutesInHour } from 'date-fns/constants';
import type { ReactElement } from 'react';
import type { TaskFields } from '../../domain/tasks/Task';
import { formatReminderOffset } from '../../domain/tasks/taskLabels';
import { OptionSheet } from '../../ui/overlays/OptionSheet';
import type { PickerProps } from './PickerProps';
import { useReminderTimeFormatter } from './useReminderTimeFormatter';

const PRESET_OFFSETS_MIN = [0, 5, 10, 15, 30, minutesInHour, minutesInDay, daysInWeek * minutesInDay];

interface ReminderPickerProps extends PickerProps<number | null> {
  /** When it has a date, each option states when its reminder would arrive. */
  schedule?: Pick<TaskFields, 'dueDate' | 'dueTime'>;
}

/** `value` is an offset in minutes. One that is not a preset is listed too. */
export function ReminderPicker({
  value,
  onChange,
  title = 'Reminder',
  schedule,
  ...sheetProps
}: ReminderPickerProps): ReactElement {
  const formatReminderTime = useReminderTimeFormatter();
  const offsetsMin = [...new Set([...PRESET_OFFSETS_MIN, value ?? 0])].sort(
    (first, second) => first - second,
  );
  const options = offsetsMin.map((reminderOffsetMin) => ({
    value: reminderOffsetMin,
    label: formatReminderOffset(reminderOffsetMin),
    subtitle: schedule && formatReminderTime({ ...schedule, reminderOffsetMin }),
  }));
  return (
    <OptionSheet
      {...sheetProps}
      title={title}
      options={[{ value: null, label: 'No reminder' }, ...options]}
      value={value}
      onSelect={onChange}
    />
  );
}
