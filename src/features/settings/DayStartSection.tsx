import { type ReactElement, useState } from 'react';
import { createClockTime } from '../../domain/dates/clockTime';
import { formatClockTime } from '../../domain/dates/dateLabels';
import { MAX_DAY_START_HOUR } from '../../domain/dates/plannerDate';
import { OptionSheet } from '../../ui/overlays/OptionSheet';
import { ListGroup } from '../../ui/primitives/ListGroup';
import { ListRow } from '../../ui/primitives/ListRow';
import { SectionLabel } from '../../ui/primitives/SectionLabel';
import { useSession } from '../session';
import { SectionNote } from './SectionNote';
import { useSettings } from './useSettings';

const DAY_START_HOURS = Array.from({ length: MAX_DAY_START_HOUR + 1 }, (_, hour) => hour);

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
      <OptionSheet
        title="Day starts at"
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        options={DAY_START_HOURS.map((hour) => ({ value: hour, label: formatHour(hour) }))}
        value={settings.dayStartHour}
        onSelect={(dayStartHour) => saveSettings({ dayStartHour })}
      />
    </>
  );
}
