import { act, screen } from '@testing-library/react-native';
import { createTestContext } from '../../../tests/helpers/createTestContext';
import { pressButton, renderApp, waitForIdle } from '../../../tests/helpers/renderApp';
import { addTestTask, listStoredTasks } from '../../../tests/helpers/tasks';

async function createReminder(action: 'open' | 'done') {
  const context = await createTestContext();
  const task = await addTestTask(context, {
    title: 'Stretch',
    repeatRule: { unit: 'day', interval: 1, weekdays: [] },
  });
  async function deliverResponse() {
    await act(() =>
      context.notifications.emitResponse({ responseId: 'response-1', taskId: task.id, action }),
    );
    await waitForIdle();
  }
  return { context, deliverResponse };
}

it('opens the task of a tapped reminder', async () => {
  const { context, deliverResponse } = await createReminder('open');
  await renderApp(context);

  await deliverResponse();

  expect(screen.getByDisplayValue('Stretch')).toBeOnTheScreen();
});

it('opens the task once when the tap is delivered twice', async () => {
  const { context, deliverResponse } = await createReminder('open');
  await renderApp(context);
  await deliverResponse();
  await deliverResponse();

  await pressButton('Back');

  expect(screen.getByRole('heading', { name: 'Today' })).toBeOnTheScreen();
});

it('opens the task of the reminder that launched the app', async () => {
  const { context, deliverResponse } = await createReminder('open');
  await deliverResponse();

  await renderApp(context);

  expect(await screen.findByDisplayValue('Stretch')).toBeOnTheScreen();
});

it('completes one occurrence when Done is delivered twice', async () => {
  const { context, deliverResponse } = await createReminder('done');
  await deliverResponse();
  await renderApp(context);

  await deliverResponse();

  expect(await listStoredTasks(context)).toMatchObject([{ status: 'done' }, { status: 'open' }]);
});

it('ignores a repeated Done after the user has undone it', async () => {
  const { context, deliverResponse } = await createReminder('done');
  await renderApp(context);
  await deliverResponse();
  await pressButton('Undo');

  await deliverResponse();

  expect(await listStoredTasks(context)).toMatchObject([{ status: 'open' }]);
});
