import { useState, type ReactElement } from 'react';
import { areRepeatRulesEqual } from '../../domain/recurrence/areRepeatRulesEqual';
import type { RepeatRule } from '../../domain/recurrence/RepeatRule';
import type { Task } from '../../domain/tasks/Task';
import { formatRepeatRule } from '../../domain/tasks/taskLabels';
import { Sheet } from '../../ui/overlays/Sheet';
import { Button } from '../../ui/primitives/Button';
import { Chip } from '../../ui/primitives/Chip';
import { SectionLabel } from '../../ui/primitives/SectionLabel';
import { useSession } from '../session';
import { ControlRow } from './ControlRow';
import type { PickerProps } from './PickerProps';
import { RepeatEditor } from './RepeatEditor';

const WEEKLY_RULE: RepeatRule = { unit: 'week', interval: 1, weekdays: [] };
const PRESET_RULES: readonly RepeatRule[] = [
  { unit: 'day', interval: 1, weekdays: [] },
  { unit: 'week', interval: 1, weekdays: [1, 2, 3, 4, 5] },
  WEEKLY_RULE,
  { unit: 'month', interval: 1, weekdays: [] },
  { unit: 'year', interval: 1, weekdays: [] },
];

interface RepeatPickerProps extends PickerProps<RepeatRule | null> {
  /** The dates from which the next occurrence is previewed. */
  schedule: Pick<Task, 'dueDate'> & Partial<Pick<Task, 'repeatAnchorDate'>>;
}

export function RepeatPicker(props: RepeatPickerProps): ReactElement | null {
  return props.isOpen ? <RepeatSheet {...props} /> : null;
}

function RepeatSheet({
  value,
  onChange,
  onClose,
  title = 'Repeat',
  schedule,
}: RepeatPickerProps): ReactElement {
  const today = useSession((state) => state.today);
  const [draftRule, setDraftRule] = useState(value ?? WEEKLY_RULE);
  const dueDate = schedule.dueDate ?? today;
  const keptAnchorDate = areRepeatRulesEqual(draftRule, value) ? schedule.repeatAnchorDate : null;

  function selectRule(rule: RepeatRule | null): void {
    onChange(rule);
    onClose();
  }

  const footer = (
    <ControlRow>
      <Button label="Never" variant="secondary" onPress={() => selectRule(null)} />
      <Button label="Set repeat" onPress={() => selectRule(draftRule)} />
    </ControlRow>
  );

  return (
    <Sheet isOpen title={title} onClose={onClose} footer={footer}>
      <ControlRow columnCount={3}>
        {PRESET_RULES.map((rule) => (
          <Chip
            key={formatRepeatRule(rule)}
            label={formatRepeatRule(rule)}
            isSelected={areRepeatRulesEqual(rule, value)}
            onPress={() => selectRule(rule)}
          />
        ))}
      </ControlRow>
      <SectionLabel label="Custom" />
      <RepeatEditor
        rule={draftRule}
        anchorDate={keptAnchorDate ?? dueDate}
        dueDate={dueDate}
        onChange={setDraftRule}
      />
    </Sheet>
  );
}
