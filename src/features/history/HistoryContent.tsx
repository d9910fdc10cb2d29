import { type ReactElement, useState } from 'react';
import { getMonthKey, type IsoDate } from '../../domain/dates/isoDate';
import { getMomentumHistory } from '../../services/momentum/getMomentumHistory';
import { SectionLabel } from '../../ui/primitives/SectionLabel';
import { MonthCalendar } from '../pickers';
import { QueryFallback, useServiceQuery, useSession } from '../session';
import { DaySheet } from './DaySheet';
import { FirstWeekCard } from './FirstWeekCard';
import { HeatmapCard } from './HeatmapCard';
import { HeatmapDay } from './HeatmapDay';
import { HeatmapLegend } from './HeatmapLegend';
import { MonthStatistics } from './MonthStatistics';
import { WeeklyAverageChart } from './WeeklyAverageChart';

export function HistoryContent(): ReactElement {
  const today = useSession((state) => state.today);
  const [monthKey, setMonthKey] = useState(getMonthKey(today));
  const [selectedDate, setSelectedDate] = useState<IsoDate | null>(null);
  const { data: history, isError } = useServiceQuery(['momentumHistory', monthKey, today], (context) =>
    getMomentumHistory(context, monthKey),
  );
  if (!history || isError) return <QueryFallback isError={isError} />;

  const { firstDate, month, weeks } = history;
  const totalsByDate = new Map(month.days.map(({ date, total }) => [date, total]));
  const selectedDay = month.days.find(({ date }) => date === selectedDate);
  return (
    <>
      <FirstWeekCard firstDate={firstDate} today={today} />
      <HeatmapCard>
        <MonthCalendar
          monthKey={month.monthKey}
          minMonthKey={getMonthKey(firstDate)}
          maxMonthKey={getMonthKey(today)}
          onMonthChange={setMonthKey}
          renderDay={(date) => (
            <HeatmapDay date={date} total={totalsByDate.get(date)} onPress={() => setSelectedDate(date)} />
          )}
        />
        <HeatmapLegend />
      </HeatmapCard>
      <SectionLabel label="Weekly average" />
      <WeeklyAverageChart weeks={weeks} />
      <SectionLabel label="At a glance" />
      <MonthStatistics month={month} />
      {selectedDay && <DaySheet day={selectedDay} onClose={() => setSelectedDate(null)} />}
    </>
  );
}
