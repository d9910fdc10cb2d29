import { daysInWeek } from 'date-fns/constants';
import { startOfWeek } from 'date-fns/startOfWeek';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  addDaysToIsoDate,
  listDates,
  parseIsoDate,
  toIsoDate,
  type IsoDate,
} from '../../domain/dates/isoDate';
import { useSession } from '../session';
import { CalendarHeader } from './CalendarHeader';

interface WeekCalendarProps {
  date: IsoDate;
  /** Earlier weeks cannot be reached. */
  minDate: IsoDate;
  /** Receives the same weekday in the adjacent week, or `minDate` when that is later. */
  onWeekChange: (date: IsoDate) => void;
  /** Called by a press on the title. */
  onShowMonth?: () => void;
  renderDay: (date: IsoDate) => ReactNode;
}

/** The week of `date`, laid out as one row of `MonthCalendar`. */
export function WeekCalendar({
  date,
  minDate,
  onWeekChange,
  onShowMonth,
  renderDay,
}: WeekCalendarProps): ReactElement {
  const firstWeekday = useSession((state) => state.calendarPreferences.firstWeekday);
  const startDate = toIsoDate(startOfWeek(parseIsoDate(date), { weekStartsOn: firstWeekday }));
  const endDate = addDaysToIsoDate(startDate, daysInWeek - 1);

  function changeWeek(weekCount: number): void {
    const nextDate = addDaysToIsoDate(date, weekCount * daysInWeek);
    onWeekChange(nextDate < minDate ? minDate : nextDate);
  }

  return (
    <View>
      <CalendarHeader
        date={date}
        unit="week"
        hasPrevious={startDate > minDate}
        hasNext
        onStep={changeWeek}
        onToggleUnit={onShowMonth}
      />
      <View style={styles.week}>
        {listDates({ startDate, endDate }).map((weekDate) => (
          <View key={weekDate} style={styles.day}>
            {renderDay(weekDate)}
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  week: { flexDirection: 'row' },
  day: { flex: 1, alignItems: 'center' },
});
