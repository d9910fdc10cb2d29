import { daysInWeek } from 'date-fns/constants';
import { endOfMonth } from 'date-fns/endOfMonth';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  addDaysToIsoDate,
  getMonthKey,
  parseIsoDate,
  toIsoDate,
  type DateRange,
  type IsoDate,
} from '../../domain/dates/isoDate';
import { projectOccurrences } from '../../domain/recurrence/projectOccurrences';
import { formatCount } from '../../domain/text/formatCount';
import { Divider } from '../../ui/primitives/Divider';
import { spacing } from '../../ui/theme/spacing';
import { useIsSmallScreen } from '../../ui/theme/useIsSmallScreen';
import { CalendarDay, MonthCalendar, WeekCalendar } from '../pickers';
import { TaskCountDots } from './TaskCountDots';
import type { UpcomingPlan } from './useUpcomingPlan';

interface UpcomingCalendarProps {
  plan: UpcomingPlan;
  selectedDate: IsoDate;
  onSelectDate: (date: IsoDate) => void;
}

/** The week of `selectedDate`, which expands to its month. */
export function UpcomingCalendar({ plan, selectedDate, onSelectDate }: UpcomingCalendarProps): ReactElement {
  const { today, tasks, tasksByDate } = plan;
  const isSmallScreen = useIsSmallScreen();
  const [showsMonth, setShowsMonth] = useState(false);
  const range = showsMonth ? getMonthRange(selectedDate) : getRangeAroundWeek(selectedDate);
  const occurrences = projectOccurrences(tasks, range, today);

  function selectDay(date: IsoDate): void {
    onSelectDate(date);
    // The month leaves a small screen no room for the day's tasks.
    if (isSmallScreen) setShowsMonth(false);
  }

  function renderDay(date: IsoDate): ReactElement {
    const storedCount = tasksByDate.get(date)?.filter((task) => task.status === 'open').length ?? 0;
    const openTaskCount = storedCount + occurrences.filter((occurrence) => occurrence.date === date).length;
    return (
      <CalendarDay
        date={date}
        isSelected={date === selectedDate}
        isDisabled={date < today}
        description={formatCount(openTaskCount, 'open task')}
        onPress={() => selectDay(date)}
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
            onShowWeek={() => setShowsMonth(false)}
            renderDay={renderDay}
          />
        ) : (
          <WeekCalendar
            date={selectedDate}
            minDate={today}
            onWeekChange={onSelectDate}
            onShowMonth={() => setShowsMonth(true)}
            renderDay={renderDay}
          />
        )}
      </View>
      <Divider />
    </>
  );
}

function getMonthRange(date: IsoDate): DateRange {
  return { startDate: `${getMonthKey(date)}-01`, endDate: toIsoDate(endOfMonth(parseIsoDate(date))) };
}

/** Returns a range that holds the week of `date`, whichever weekday starts it. */
function getRangeAroundWeek(date: IsoDate): DateRange {
  return { startDate: addDaysToIsoDate(date, -daysInWeek), endDate: addDaysToIsoDate(date, daysInWeek) };
}

const styles = StyleSheet.create({ calendar: { paddingHorizontal: spacing.xs, paddingBottom: spacing.xs } });
