import { screen } from '@testing-library/react-native';
import { AccessibilityInfo, TextInput } from 'react-native';
import { createTestContext, FITNESS_AREA_ID } from '../../../tests/helpers/createTestContext';
import {
  enterText,
  pressButton,
  pressTab,
  renderApp,
  waitForPreloading,
} from '../../../tests/helpers/renderApp';
import { listStoredTasks } from '../../../tests/helpers/tasks';

beforeEach(() => {
  jest.mocked(TextInput.prototype.focus).mockClear();
  jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();
});

async function renderPreloadedApp() {
  const context = await createTestContext();
  await renderApp(context);
  await waitForPreloading();
  return context;
}

describe('before it opens, the preloaded sheet', () => {
  it('is hidden from screen readers', async () => {
    await renderPreloadedApp();

    expect(screen.getByLabelText('Task title', { includeHiddenElements: true })).not.toBeVisible();
    expect(screen.queryByLabelText('Task title')).toBeNull();
  });

  it('is not announced', async () => {
    await renderPreloadedApp();

    expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalled();
  });

  it('does not focus the title', async () => {
    await renderPreloadedApp();

    expect(TextInput.prototype.focus).not.toHaveBeenCalled();
  });
});

describe('when it opens, the preloaded sheet', () => {
  it('focuses the title', async () => {
    await renderPreloadedApp();

    await pressButton('Add');

    expect(TextInput.prototype.focus).toHaveBeenCalledTimes(1);
  });

  it('takes the defaults of a screen that was focused since', async () => {
    const context = await renderPreloadedApp();
    await pressTab('Areas');
    await pressButton(/^Fitness, /);

    await pressButton('Add');
    await enterText('Task title', 'Swim');
    await pressButton('Add task');

    expect(await listStoredTasks(context)).toMatchObject([{ areaId: FITNESS_AREA_ID, dueDate: null }]);
  });

  it('has none of the text that was discarded before', async () => {
    await renderPreloadedApp();
    await pressButton('Add');
    await enterText('Task title', 'Swim');
    await pressButton('Dismiss');
    await pressButton('Discard');
    await waitForPreloading();

    await pressButton('Add');

    expect(screen.getByLabelText('Task title')).toHaveDisplayValue('');
  });
});

it('keeps the text of a sheet that opened before the app was idle', async () => {
  await renderApp(await createTestContext());
  await pressButton('Add');
  await enterText('Task title', 'Swim');

  await waitForPreloading();

  expect(screen.getByLabelText('Task title')).toHaveDisplayValue('Swim');
});
