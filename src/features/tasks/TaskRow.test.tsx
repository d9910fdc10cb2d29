import { createTestContext } from '../../../tests/helpers/createTestContext';
import { pressButton, pressControl, pressTab, renderApp } from '../../../tests/helpers/renderApp';
import { addTestTask } from '../../../tests/helpers/tasks';
import { TaskRow } from './TaskRow';

jest.mock('./TaskRow', () => ({ TaskRow: jest.fn(jest.requireActual('./TaskRow').TaskRow) }));

beforeEach(async () => {
  const context = await createTestContext();
  for (const title of ['First', 'Second', 'Third'])
    await addTestTask(context, { title, dueDate: '2027-05-11' });
  await renderApp(context);
});

async function listRenderedTitles(performAction: () => Promise<void>) {
  jest.mocked(TaskRow).mockClear();
  await performAction();
  return [...new Set(jest.mocked(TaskRow).mock.calls.map(([{ task }]) => task.title))];
}

it('re-renders only the ticked row of Today', async () => {
  expect(await listRenderedTitles(() => pressControl('checkbox', 'Second'))).toEqual(['Second']);
});

it('re-renders only the ticked row of an outline', async () => {
  await pressTab('Areas');
  await pressButton(/^Work/);

  expect(await listRenderedTitles(() => pressControl('checkbox', 'Second'))).toEqual(['Second']);
});

it('re-renders no row when the tab changes', async () => {
  expect(await listRenderedTitles(() => pressTab('Areas'))).toEqual([]);
});
