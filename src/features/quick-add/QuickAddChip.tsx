import type { ReactElement } from 'react';
import { Chip } from '../../ui/primitives/Chip';
import type { IconName } from '../../ui/primitives/Icon';
import type { PickerName } from './QuickAddPickers';

export interface QuickAddChipProps {
  name: PickerName;
  label: string;
  icon: IconName;
  /** The field's formatted value, or null when it has none. */
  value: string | null;
  onOpen: (name: PickerName) => void;
  onRemove: (name: PickerName) => void;
}

export function QuickAddChip({
  name,
  label,
  icon,
  value,
  onOpen,
  onRemove,
}: QuickAddChipProps): ReactElement {
  if (value === null) return <Chip label={label} icon={icon} onPress={() => onOpen(name)} />;
  return (
    <Chip
      label={value}
      aria-label={`${label}, ${value}`}
      icon={icon}
      isSelected
      onPress={() => onOpen(name)}
      onRemove={() => onRemove(name)}
    />
  );
}
