import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { getMonthKey, type IsoDate } from '../../domain/dates/isoDate';
import { formatCount } from '../../domain/text/formatCount';
import { Divider } from '../../ui/primitives/Divider';
import { Icon } from '../../ui/primitives/Icon';
import { PressableBase } from '../../ui/primitives/PressableBase';
import { Typography } from '../../ui/primitives/Typography';
import { spacing } from '../../ui/theme/spacing';
import { CalendarDay, MonthCalendar, WeekCalendar } from '../pickers';
import { useSession } from '../session';
import type { TasksByDate } from './buildUpcomingItems';
import { TaskCountDots } from './TaskCountDots';

interface UpcomingCalendarProps {
  tasksByDate: TasksByDate;
  selectedDate: IsoDate;
  onSelectDate: (date: IsoDate) => void;
}

/** The week of `selectedDate`, which expands to its month. */
export function UpcomingCalendar({
  tasksByDate,
  selectedDate,
  onSelectDate,
}: UpcomingCalendarProps): ReactElement {
  const today = useSession((state) => state.today);
  const [showsMonth, setShowsMonth] = useState(false);
  const toggleLabel = showsMonth ? 'Show week' : 'Show month';

  function renderDay(date: IsoDate): ReactElement {
    const openTaskCount = tasksByDate.get(date)?.filter((task) => task.status === 'open').length ?? 0;
    return (
      <CalendarDay
        date={date}
        isSelected={date === selectedDate}
        isDisabled={date < today}
        description={formatCount(openTaskCount, 'open task')}
        onPress={() => onSelectDate(date)}
      >
        <TaskCountDots taskCount={openTaskCount} />
      </CalendarDay>
    );
  }

  return (
    <>
      <View style={styles.calendar}>
        {showsMonth ? (
          <MonthCalendar
            monthKey={getMonthKey(selectedDate)}
            minMonthKey={getMonthKey(today)}
            onMonthChange={(monthKey) => onSelectDate(`${monthKey}-01`)}
            renderDay={renderDay}
          />
        ) : (
          <WeekCalendar
            date={selectedDate}
            minDate={today}
            onWeekChange={onSelectDate}
            renderDay={renderDay}
          />
        )}
      </View>
      <PressableBase
        label={toggleLabel}
        aria-expanded={showsMonth}
        onPress={() => setShowsMonth(!showsMonth)}
        style={styles.toggle}
      >
        <Typography variant="label" tone="secondary">
          {toggleLabel}
        </Typography>
        <Icon name={showsMonth ? 'chevron-up' : 'chevron-down'} size="sm" tone="secondary" />
      </PressableBase>
      <Divider />
    </>
  );
}

const styles = StyleSheet.create({
  calendar: { paddingHorizontal: spacing.xs },
  toggle: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.xs },
});
