import { addMonths } from 'date-fns/addMonths';
import { createContext, use, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Calendar, type DateData } from 'react-native-calendars';
import {
  getMonthKey,
  parseIsoDate,
  toIsoDate,
  type IsoDate,
  type MonthKey,
} from '../../domain/dates/isoDate';
import { useSession } from '../session';
import { CalendarHeader } from './CalendarHeader';

// The library reads its theme once, so it holds no value that follows the colour scheme.
const CALENDAR_THEME = { calendarBackground: 'transparent', weekVerticalMargin: 0 };

type DayRenderer = (date: IsoDate) => ReactNode;

// `dayComponent` is a component type: an inline function would remount every cell on each render.
const DayRendererContext = createContext<DayRenderer>(() => null);

interface MonthCalendarProps {
  monthKey: MonthKey;
  onMonthChange: (monthKey: MonthKey) => void;
  minMonthKey?: MonthKey;
  maxMonthKey?: MonthKey;
  /** Called by a press on the title. */
  onShowWeek?: () => void;
  /** Returns a whole day cell, such as a `CalendarDay`. */
  renderDay: DayRenderer;
}

/** A month grid that starts on the phone's first weekday. */
export function MonthCalendar({
  monthKey,
  onMonthChange,
  minMonthKey,
  maxMonthKey,
  onShowWeek,
  renderDay,
}: MonthCalendarProps): ReactElement {
  const firstWeekday = useSession((state) => state.calendarPreferences.firstWeekday);
  const firstDate = `${monthKey}-01`;

  function changeMonth(monthCount: number): void {
    onMonthChange(getMonthKey(toIsoDate(addMonths(parseIsoDate(firstDate), monthCount))));
  }

  return (
    <View>
      <CalendarHeader
        date={firstDate}
        unit="month"
        hasPrevious={minMonthKey === undefined || monthKey > minMonthKey}
        hasNext={maxMonthKey === undefined || monthKey < maxMonthKey}
        onStep={changeMonth}
        onToggleUnit={onShowWeek}
      />
      <DayRendererContext value={renderDay}>
        <Calendar
          initialDate={firstDate}
          firstDay={firstWeekday}
          hideExtraDays
          customHeader={EmptyHeader}
          dayComponent={DayCell}
          theme={CALENDAR_THEME}
          style={styles.grid}
        />
      </DayRendererContext>
    </View>
  );
}

function EmptyHeader(): null {
  return null;
}

function DayCell({ date }: { date?: DateData }): ReactNode {
  const renderDay = use(DayRendererContext);
  return date ? renderDay(date.dateString) : null;
}

const styles = StyleSheet.create({ grid: { paddingLeft: 0, paddingRight: 0 } });
