import { useState, type ReactElement } from 'react';
import type { ClockTime } from '../../domain/dates/clockTime';
import { formatClockTime } from '../../domain/dates/dateLabels';
import { Sheet } from '../../ui/overlays/Sheet';
import { Button } from '../../ui/primitives/Button';
import { Chip } from '../../ui/primitives/Chip';
import { useSession } from '../session';
import { ControlRow } from './ControlRow';
import type { PickerProps } from './PickerProps';
import { TimeEditor } from './TimeEditor';

const INITIAL_TIME: ClockTime = '09:00';
const PRESET_TIMES: readonly ClockTime[] = ['09:00', '12:00', '15:00', '18:00'];

interface TimePickerProps extends PickerProps<ClockTime | null> {
  /** Hides "No time". */
  isRequired?: boolean;
}

export function TimePicker(props: TimePickerProps): ReactElement | null {
  return props.isOpen ? <TimeSheet {...props} /> : null;
}

function TimeSheet({
  value,
  onChange,
  onClose,
  title = 'Time',
  isRequired = false,
}: TimePickerProps): ReactElement {
  const uses24HourClock = useSession((state) => state.calendarPreferences.uses24HourClock);
  const [draftTime, setDraftTime] = useState(value ?? INITIAL_TIME);

  function selectTime(time: ClockTime | null): void {
    onChange(time);
    onClose();
  }

  const footer = (
    <ControlRow>
      {!isRequired && <Button label="No time" variant="secondary" onPress={() => selectTime(null)} />}
      <Button label="Set time" onPress={() => selectTime(draftTime)} />
    </ControlRow>
  );

  return (
    <Sheet isOpen title={title} onClose={onClose} footer={footer}>
      <ControlRow>
        {PRESET_TIMES.map((time) => (
          <Chip
            key={time}
            label={formatPresetTime(time, uses24HourClock)}
            isSelected={time === value}
            onPress={() => selectTime(time)}
          />
        ))}
      </ControlRow>
      <TimeEditor time={draftTime} uses24HourClock={uses24HourClock} onChange={setDraftTime} />
    </Sheet>
  );
}

/** Returns "15:00" or "3 PM", so the presets fit in one row. */
function formatPresetTime(time: ClockTime, uses24HourClock: boolean): string {
  return uses24HourClock ? time : formatClockTime(time, false).replace(':00', '');
}
