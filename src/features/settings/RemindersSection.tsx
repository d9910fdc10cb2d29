import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { formatClockTime } from '../../domain/dates/dateLabels';
import { formatReminderOffset } from '../../domain/tasks/taskLabels';
import { ListGroup } from '../../ui/primitives/ListGroup';
import { ListRow } from '../../ui/primitives/ListRow';
import { SectionLabel } from '../../ui/primitives/SectionLabel';
import { spacing } from '../../ui/theme/spacing';
import { ReminderNotice, ReminderPicker, TimePicker } from '../pickers';
import { useSession } from '../session';
import { SectionNote } from './SectionNote';
import { useSettings } from './useSettings';

export function RemindersSection(): ReactElement {
  const { settings, saveSettings } = useSettings();
  const { defaultReminderOffsetMin, untimedReminderTime } = settings;
  const uses24HourClock = useSession((state) => state.calendarPreferences.uses24HourClock);
  const areNotificationsAllowed = useSession((state) => state.notificationPermission === 'granted');
  const [openPicker, setOpenPicker] = useState<'offset' | 'time' | null>(null);
  const closePicker = (): void => setOpenPicker(null);

  return (
    <>
      <SectionLabel label="Reminders" />
      <ReminderNotice style={styles.notice} />
      <ListGroup>
        {areNotificationsAllowed && (
          <ListRow icon="check-circle" label="Notifications" value="Allowed" valueTone="accent" />
        )}
        <ListRow
          icon="bell"
          label="Default reminder"
          value={defaultReminderOffsetMin === null ? 'None' : formatReminderOffset(defaultReminderOffsetMin)}
          onPress={() => setOpenPicker('offset')}
        />
        <ListRow
          icon="clock"
          label="Reminder time"
          value={formatClockTime(untimedReminderTime, uses24HourClock)}
          onPress={() => setOpenPicker('time')}
        />
      </ListGroup>
      <SectionNote text="A task gets the default reminder when you give it a time. Tasks without a time use the reminder time." />
      <ReminderPicker
        title="Default reminder"
        isOpen={openPicker === 'offset'}
        onClose={closePicker}
        value={defaultReminderOffsetMin}
        onChange={(offsetMin) => saveSettings({ defaultReminderOffsetMin: offsetMin })}
      />
      <TimePicker
        title="Reminder time"
        isRequired
        isOpen={openPicker === 'time'}
        onClose={closePicker}
        value={untimedReminderTime}
        onChange={(time) => saveSettings({ untimedReminderTime: time ?? untimedReminderTime })}
      />
    </>
  );
}

const styles = StyleSheet.create({ notice: { marginBottom: spacing.sm } });
