import { createTestContext } from '../../../tests/helpers/createTestContext';
import { saveMomentumTotals } from '../../../tests/helpers/saveMomentumTotals';
import { refreshSession } from '../launch/refreshSession';
import { getMomentumHistory } from './getMomentumHistory';

/** Today is Tuesday 2027-05-11, with a total of 0 unless `totalsByDate` has one. */
async function createHistoryContext(totalsByDate: Record<string, number>) {
  const context = await createTestContext({ now: '2027-05-11T09:00' });
  await saveMomentumTotals(context, totalsByDate);
  return context;
}

it('omits rows dated after today from the days and the averages', async () => {
  const context = await createHistoryContext({ '2027-05-11': 40, '2027-05-12': 100 });

  const { month, weeks } = await getMomentumHistory(context, '2027-05');

  expect(month).toMatchObject({ days: [{ date: '2027-05-11' }], average: 40, bestDay: { total: 40 } });
  expect(weeks.at(-1)?.average).toBe(40);
});

it('ends the six weeks of the current month with the week of today', async () => {
  const { weeks } = await getMomentumHistory(await createHistoryContext({}), '2027-05');

  expect(weeks.map(({ startDate }) => startDate)).toEqual([
    '2027-04-05',
    '2027-04-12',
    '2027-04-19',
    '2027-04-26',
    '2027-05-03',
    '2027-05-10',
  ]);
});

it('averages the last week of an earlier month across the month boundary', async () => {
  const context = await createHistoryContext({ '2027-04-30': 20, '2027-05-02': 45, '2027-05-03': 100 });

  const { weeks } = await getMomentumHistory(context, '2027-04');

  expect(weeks.at(-1)).toEqual({ startDate: '2027-04-26', endDate: '2027-05-02', average: 33 });
});

it('includes the first and last day of a month that overlaps six weeks', async () => {
  const context = await createHistoryContext({ '2026-08-01': 20, '2026-08-31': 40, '2026-09-01': 100 });

  const { month } = await getMomentumHistory(context, '2026-08');

  expect(month.days.map(({ date }) => date)).toEqual(['2026-08-01', '2026-08-31']);
});

it('starts weeks on the first weekday of the phone', async () => {
  const context = await createHistoryContext({});
  context.device.calendarPreferences.firstWeekday = 0;
  await refreshSession(context);

  const { weeks } = await getMomentumHistory(context, '2027-05');

  expect(weeks.at(-1)?.startDate).toBe('2027-05-09');
});

it('has no average for the weeks before the first launch', async () => {
  const { weeks } = await getMomentumHistory(await createHistoryContext({}), '2027-05');

  expect(weeks.map(({ average }) => average)).toEqual([null, null, null, null, null, 0]);
});

it('counts a day with a total of 0 in the average but not as active', async () => {
  const { month } = await getMomentumHistory(await createHistoryContext({ '2027-05-10': 80 }), '2027-05');

  expect(month).toMatchObject({ average: 40, activeDayCount: 1 });
});

it('selects the latest of equal totals as the best day', async () => {
  const context = await createHistoryContext({ '2027-05-08': 80, '2027-05-09': 80, '2027-05-10': 20 });

  const { month } = await getMomentumHistory(context, '2027-05');

  expect(month.bestDay?.date).toBe('2027-05-09');
});

it('has no best day when every total is 0', async () => {
  const { month } = await getMomentumHistory(await createHistoryContext({}), '2027-05');

  expect(month.bestDay).toBeNull();
});

it('finds a first date outside the six weeks', async () => {
  const { firstDate } = await getMomentumHistory(await createHistoryContext({ '2026-12-31': 20 }), '2027-05');

  expect(firstDate).toBe('2026-12-31');
});
