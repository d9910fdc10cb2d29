import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getDateShortcuts } from '../../domain/dates/getDateShortcuts';
import { getMonthKey, type IsoDate } from '../../domain/dates/isoDate';
import { Sheet } from '../../ui/overlays/Sheet';
import { Button } from '../../ui/primitives/Button';
import { layout } from '../../ui/theme/layout';
import { spacing } from '../../ui/theme/spacing';
import { useSession } from '../session';
import { CalendarDay } from './CalendarDay';
import { DateShortcutButton } from './DateShortcutButton';
import { MonthCalendar } from './MonthCalendar';
import type { PickerProps } from './PickerProps';

const MAX_WEEK_COUNT = 6;

/** Fits the header and the longest month, so the sheet keeps its height when the month changes. */
const CALENDAR_HEIGHT = (1 + MAX_WEEK_COUNT) * layout.minTouchTarget + spacing.xxl;

export function DatePicker(props: PickerProps<IsoDate | null>): ReactElement | null {
  return props.isOpen ? <DateSheet {...props} /> : null;
}

function DateSheet({ value, onChange, onClose, title = 'Date' }: PickerProps<IsoDate | null>): ReactElement {
  const today = useSession((state) => state.today);
  const [monthKey, setMonthKey] = useState(getMonthKey(value ?? today));

  function selectDate(date: IsoDate | null): void {
    onChange(date);
    onClose();
  }

  return (
    <Sheet
      isOpen
      title={title}
      onClose={onClose}
      hasGutter={false}
      footer={<Button label="No date" variant="secondary" onPress={() => selectDate(null)} />}
    >
      <View style={styles.shortcuts}>
        {getDateShortcuts(today).map((shortcut) => (
          <DateShortcutButton
            key={shortcut.kind}
            shortcut={shortcut}
            isSelected={shortcut.date === value}
            onPress={() => selectDate(shortcut.date)}
          />
        ))}
      </View>
      <View style={styles.calendar}>
        <MonthCalendar
          monthKey={monthKey}
          onMonthChange={setMonthKey}
          renderDay={(date) => (
            <CalendarDay date={date} isSelected={date === value} onPress={() => selectDate(date)} />
          )}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  shortcuts: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, paddingHorizontal: spacing.gutter },
  calendar: { minHeight: CALENDAR_HEIGHT, marginTop: spacing.md, paddingHorizontal: spacing.xs },
});
