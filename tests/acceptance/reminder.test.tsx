import { createTestContext, getPendingReminders } from '../helpers/createTestContext';
import { enterText, pressButton, pressControl, renderApp } from '../helpers/renderApp';

/** At 09:00, adds a task due at 09:10 with a 5-minute reminder through Quick Add. */
async function addTaskWithReminder() {
  const context = await createTestContext({ now: '2027-05-11T09:00' });
  await renderApp(context);
  await pressButton('Add');
  await enterText('Task title', 'Call dentist');
  await pressButton('Time');
  await pressControl('radio', 'Hour 09');
  await pressControl('radio', 'Minute 10');
  await pressButton('Set time');
  await pressButton(/^Reminder/);
  await pressControl('radio', /^5 min before/);
  await pressButton('Add task');
  await pressButton('Dismiss');
  return context;
}

it('acceptance 10: a task due in 10 minutes with a 5-minute reminder schedules one notification', async () => {
  const context = await addTaskWithReminder();

  expect(await getPendingReminders(context)).toMatchObject([
    { title: 'Call dentist', fireAt: '2027-05-11T09:05:00.000Z' },
  ]);
});

it('acceptance 10: completing the task before its reminder fires leaves no notification', async () => {
  const context = await addTaskWithReminder();

  await pressControl('checkbox', 'Call dentist');

  expect(await getPendingReminders(context)).toEqual([]);
});
