import { type ReactElement, useState } from 'react';
import { createClockTime } from '../../domain/dates/clockTime';
import { formatClockTime } from '../../domain/dates/dateLabels';
import { ListGroup } from '../../ui/primitives/ListGroup';
import { ListRow } from '../../ui/primitives/ListRow';
import { SectionLabel } from '../../ui/primitives/SectionLabel';
import { useSession } from '../session';
import { DayStartPicker } from './DayStartPicker';
import { SectionNote } from './SectionNote';
import { useSettings } from './useSettings';

export function DayStartSection(): ReactElement {
  const { settings, saveSettings } = useSettings();
  const uses24HourClock = useSession((state) => state.calendarPreferences.uses24HourClock);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function formatHour(hour: number): string {
    return hour === 0 ? 'Midnight' : formatClockTime(createClockTime(hour, 0), uses24HourClock);
  }

  return (
    <>
      <SectionLabel label="Your day" />
      <ListGroup>
        <ListRow
          icon="sunrise"
          label="Day starts at"
          value={formatHour(settings.dayStartHour)}
          onPress={() => setIsPickerOpen(true)}
        />
      </ListGroup>
      <SectionNote text="Up late? Until this hour, it still counts as the day before." />
      <DayStartPicker
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        formatHour={formatHour}
        value={settings.dayStartHour}
        onChange={(dayStartHour) => saveSettings({ dayStartHour })}
      />
    </>
  );
}
