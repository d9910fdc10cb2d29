import { screen } from '@testing-library/react-native';
import { createTestContext } from '../tests/helpers/createTestContext';
import {
  advanceTimers,
  emitLifecycleEvent,
  pressButton,
  renderApp,
  waitForIdle,
} from '../tests/helpers/renderApp';
import { addTestTask } from '../tests/helpers/tasks';

it('hides the splash screen once the first screen is ready', async () => {
  const context = await createTestContext();

  await renderApp(context);

  expect(context.lifecycle.isSplashScreenVisible).toBe(false);
});

it('rolls the day over while it stays open', async () => {
  const context = await createTestContext({ now: '2027-05-11T03:59' });
  await addTestTask(context, { title: 'Pay rent', dueDate: '2027-05-11' });
  await renderApp(context);

  context.clock.advanceMinutes(1);
  await advanceTimers(60_000);
  await waitForIdle();

  expect(screen.getByText('Pay rent')).toBeOnTheScreen();
});

it('rolls the day over on foreground', async () => {
  const context = await createTestContext({ now: '2027-05-10T09:00' });
  await addTestTask(context, { dueDate: '2027-05-10' });
  await renderApp(context);

  context.clock.setNow('2027-05-11T09:00');
  await emitLifecycleEvent(context, 'foreground');

  expect(screen.getByText('1 task from earlier')).toBeOnTheScreen();
});

it('reloads when the time zone changed in the background', async () => {
  const context = await createTestContext();
  await renderApp(context);

  context.device.calendarPreferences.timeZone = 'America/New_York';
  await emitLifecycleEvent(context, 'foreground');

  expect(context.lifecycle.reloadCount).toBe(1);
});

it('asks for an update when the database has a newer schema', async () => {
  const context = await createTestContext();
  await context.sqlConnection.runScript('PRAGMA user_version = 999');

  await renderApp(context);

  expect(screen.getByText('Update Inktrail to open your planner')).toBeOnTheScreen();
});

it('opens the stored tasks when a retry from the recovery screen succeeds', async () => {
  const context = await createTestContext();
  await addTestTask(context, { title: 'Pay rent', dueDate: '2027-05-11' });
  context.sqlConnection.shouldFail = () => true;
  await renderApp(context);

  context.sqlConnection.stopFailing();
  await pressButton('Try again');

  expect(screen.getByText('Pay rent')).toBeOnTheScreen();
});

it('shows the recovery screen when a screen throws while rendering', async () => {
  const context = await createTestContext();
  await addTestTask(context, { dueDate: '2027-05-11' });
  await context.sqlConnection.runScript("UPDATE areas SET colour = 'unknown'");
  jest.spyOn(console, 'error').mockImplementation(() => undefined);

  await renderApp(context);

  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
});
