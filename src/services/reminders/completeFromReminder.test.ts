import { createTestContext, launchTestContext } from '../../../tests/helpers/createTestContext';
import { addTestTask, getStoredTask } from '../../../tests/helpers/tasks';
import { markTaskDone } from '../tasks/closeTasks';
import { deleteTask } from '../tasks/deleteTask';
import { reopenTask } from '../tasks/reopenTask';
import { completeFromReminder } from './completeFromReminder';

async function createResponse() {
  const context = await createTestContext();
  const { id: taskId } = await addTestTask(context);
  return { context, taskId, response: { responseId: 'response-1', taskId, action: 'done' as const } };
}

it('completes the task once when the response is delivered twice at the same time', async () => {
  const { context, taskId, response } = await createResponse();

  const results = await Promise.all([
    completeFromReminder(context, response),
    completeFromReminder(context, response),
  ]);

  expect(results).toMatchObject([{ id: taskId }, null]);
});

it('ignores a second delivery after an untick and a restart', async () => {
  const { context, taskId, response } = await createResponse();
  await completeFromReminder(context, response);
  await reopenTask(context, taskId);

  await completeFromReminder(await launchTestContext(context), response);

  expect((await getStoredTask(context, taskId)).status).toBe('open');
});

it('ignores a second delivery when the task was already done at the first', async () => {
  const { context, taskId, response } = await createResponse();
  await markTaskDone(context, taskId);
  await completeFromReminder(context, response);
  await reopenTask(context, taskId);

  await completeFromReminder(context, response);

  expect((await getStoredTask(context, taskId)).status).toBe('open');
});

it('resolves with null for a deleted task', async () => {
  const { context, taskId, response } = await createResponse();
  await deleteTask(context, taskId);

  expect(await completeFromReminder(context, response)).toBeNull();
});
