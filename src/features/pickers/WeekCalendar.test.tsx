import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { createFakeDependencies } from '../../../tests/fakes/createFakeDependencies';
import { launchTestContext } from '../../../tests/helpers/createTestContext';
import type { Weekday } from '../../domain/recurrence/RepeatRule';
import { SessionProvider } from '../session';
import { WeekCalendar } from './WeekCalendar';

const MIN_DATE = '2027-05-11';

async function renderWeek(date: string, firstWeekday: Weekday = 1) {
  const dependencies = createFakeDependencies();
  dependencies.device.calendarPreferences.firstWeekday = firstWeekday;
  const onWeekChange = jest.fn();
  await render(
    <SessionProvider context={await launchTestContext(dependencies)}>
      <WeekCalendar
        date={date}
        minDate={MIN_DATE}
        onWeekChange={onWeekChange}
        renderDay={(weekDate) => <Text>{weekDate}</Text>}
      />
    </SessionProvider>,
  );
  return { onWeekChange };
}

it.each([
  [0, '2027-05-09'],
  [1, '2027-05-10'],
] as const)('with first weekday %i, starts the week on %s', async (firstWeekday, expected) => {
  await renderWeek(MIN_DATE, firstWeekday);

  expect(screen.getAllByText(/^2027-/)[0]).toHaveTextContent(expected);
});

it('disables the previous week in the week of minDate', async () => {
  await renderWeek('2027-05-14');

  expect(screen.getByRole('button', { name: 'Previous week' })).toBeDisabled();
});

it('steps back no further than minDate', async () => {
  const { onWeekChange } = await renderWeek('2027-05-17');

  await fireEvent.press(screen.getByRole('button', { name: 'Previous week' }));

  expect(onWeekChange).toHaveBeenCalledWith(MIN_DATE);
});
