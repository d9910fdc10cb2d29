import { screen } from '@testing-library/react-native';
import { createTestContext } from '../../../tests/helpers/createTestContext';
import { emitLifecycleEvent, pressButton, renderApp } from '../../../tests/helpers/renderApp';
import { saveMomentumTotals } from '../../../tests/helpers/saveMomentumTotals';

async function openHistory(totalsByDate: Record<string, number> = {}) {
  const context = await createTestContext({ now: '2027-05-11T09:00' });
  context.storeAccount.setState({ billing: 'active' });
  await saveMomentumTotals(context, totalsByDate);
  await renderApp(context);
  await pressButton(/^\d+ Momentum/);
  await pressButton('See your history');
  return context;
}

it('shows the breakdown of a pressed day', async () => {
  await openHistory({ '2027-05-04': 45 });

  await pressButton('Tuesday 4 May, 45 of 100');

  expect(screen.getByText('45/60')).toBeOnTheScreen();
});

it('moves the weekly averages with the month', async () => {
  await openHistory({ '2027-03-22': 70 });

  await pressButton('Previous month');

  expect(screen.getByLabelText('Week of 22 March, average 10')).toBeOnTheScreen();
});

it('does not page beyond the months that have scores', async () => {
  await openHistory({ '2027-06-01': 100 });

  expect(screen.getByRole('button', { name: 'Previous month' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Next month' })).toBeDisabled();
});

it('explains the calendar on the seventh day', async () => {
  await openHistory({ '2027-05-05': 20 });

  expect(screen.getByText('Day 7 of your first week')).toBeOnTheScreen();
});

it('drops the explanation on the eighth day', async () => {
  await openHistory({ '2027-05-04': 20 });

  expect(screen.queryByText(/your first week/)).not.toBeOnTheScreen();
});

it('replaces the scores with a lock when the subscription lapses', async () => {
  const context = await openHistory();

  context.storeAccount.setState({ billing: 'expired' });
  await emitLifecycleEvent(context, 'foreground');

  expect(screen.getByText('History comes with Pro')).toBeOnTheScreen();
  expect(screen.queryByText('Weekly average')).not.toBeOnTheScreen();
});

it('shows the scores again after a purchase from the lock', async () => {
  const context = await openHistory();
  context.storeAccount.setState({ billing: 'expired' });
  await emitLifecycleEvent(context, 'foreground');

  await pressButton('Unlock your history');
  await pressButton('Subscribe');

  expect(screen.getByText('Weekly average')).toBeOnTheScreen();
});

it('loads a month on retry after a failed read', async () => {
  const context = await openHistory({ '2027-04-01': 20 });
  context.sqlConnection.shouldFail = () => true;
  await pressButton('Previous month');
  context.sqlConnection.stopFailing();

  await pressButton('Try again');

  expect(screen.getByRole('heading', { name: 'April 2027' })).toBeOnTheScreen();
});
