import { createContext, use, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Calendar, type DateData } from 'react-native-calendars';
import type { IsoDate } from '../../domain/dates/isoDate';
import { useSession } from '../session';
import { MonthCalendarHeader, type MonthCalendarHeaderProps } from './MonthCalendarHeader';

// The library reads its theme once, so it holds no value that follows the colour scheme.
const CALENDAR_THEME = { calendarBackground: 'transparent', weekVerticalMargin: 0 };

type DayRenderer = (date: IsoDate) => ReactNode;

// `dayComponent` is a component type: an inline function would remount every cell on each render.
const DayRendererContext = createContext<DayRenderer>(() => null);

interface MonthCalendarProps extends MonthCalendarHeaderProps {
  /** Returns a whole day cell, such as a `CalendarDay`. */
  renderDay: DayRenderer;
}

/** A month grid that starts on the phone's first weekday. */
export function MonthCalendar({ renderDay, ...headerProps }: MonthCalendarProps): ReactElement {
  const firstWeekday = useSession((state) => state.calendarPreferences.firstWeekday);
  return (
    <View>
      <MonthCalendarHeader {...headerProps} />
      <DayRendererContext value={renderDay}>
        <Calendar
          initialDate={`${headerProps.monthKey}-01`}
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
