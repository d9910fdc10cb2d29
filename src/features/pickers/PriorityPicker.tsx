import type { ReactElement } from 'react';
import { PRIORITIES, type Priority } from '../../domain/tasks/Task';
import { PRIORITY_LABELS } from '../../domain/tasks/taskLabels';
import { OptionSheet } from '../../ui/overlays/OptionSheet';
import { useTheme } from '../../ui/theme/useTheme';
import type { PickerProps } from './PickerProps';

export function PriorityPicker({
  onChange,
  title = 'Priority',
  ...sheetProps
}: PickerProps<Priority>): ReactElement {
  const { priorityColours } = useTheme();
  const options = [...PRIORITIES].reverse().map((priority) => ({
    value: priority,
    label: PRIORITY_LABELS[priority],
    icon: 'flag' as const,
    iconColour: priorityColours[priority],
  }));
  return <OptionSheet {...sheetProps} title={title} options={options} onSelect={onChange} />;
}
