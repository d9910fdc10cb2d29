import { screen } from '@testing-library/react-native';
import { createTestContext, PERSONAL_AREA_ID } from '../../../tests/helpers/createTestContext';
import {
  enterText,
  pressButton,
  pressControl,
  pressTwice,
  renderApp,
} from '../../../tests/helpers/renderApp';
import { addTestImports } from '../../../tests/helpers/reviews';
import { getLineTexts, renderReview, scanPage } from '../../../tests/helpers/scanScreens';
import { addTestTask, listStoredTasks } from '../../../tests/helpers/tasks';
import { getImportQuota } from '../../services/scan/getImportQuota';

it('disables Import when no line is kept', async () => {
  await renderReview(['Buy milk']);

  await pressControl('switch', 'Keep Buy milk');

  expect(screen.getByRole('button', { name: 'Import' })).toBeDisabled();
});

it('imports once on a double tap', async () => {
  const context = await renderReview(['Buy milk']);

  await pressTwice(context, screen.getByRole('button', { name: 'Import 1 task' }));

  expect(await listStoredTasks(context)).toHaveLength(1);
  expect(await getImportQuota(context)).toMatchObject({ remainingCount: 4 });
});

it('keeps the edited lines when the import fails', async () => {
  const context = await renderReview(['Buy milk']);
  await enterText('Line 1', 'Buy oat milk');
  context.sqlConnection.failWrites();

  await pressButton('Import 1 task');

  expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
  expect(getLineTexts()).toEqual(['Buy oat milk']);
});

it('imports nothing while a kept line is too long', async () => {
  const context = await renderReview(['Buy milk', 'Pay rent']);
  await enterText('Line 2', 'a'.repeat(203));

  await pressButton('Import 2 tasks');

  expect(screen.getByText('That is 3 characters over the limit of 200.')).toBeOnTheScreen();
  expect(await listStoredTasks(context)).toEqual([]);
});

it('imports into the chosen area', async () => {
  const context = await renderReview(['Buy milk']);
  await pressButton('Area, Work');
  await pressControl('radio', 'Personal');

  await pressButton('Import 1 task');

  expect(await listStoredTasks(context)).toMatchObject([{ areaId: PERSONAL_AREA_ID }]);
});

it('opens the outline for tasks that Today does not list', async () => {
  await renderReview(['Pay rent tomorrow']);
  await pressControl('checkbox', 'Schedule Pay rent for Tomorrow');

  await pressButton('Import 1 task');

  expect(await screen.findByRole('checkbox', { name: 'Pay rent' })).toBeOnTheScreen();
});

it('imports a ticked match as a new task on request', async () => {
  const context = await createTestContext();
  await addTestTask(context, { title: 'Buy milk' });
  await renderApp(context);
  await scanPage(context, ['[x] Buy milk']);

  await pressButton('Buy milk. Completes the task in Work. Add as new instead');
  await pressButton('Import 1 task');

  expect(await listStoredTasks(context)).toMatchObject([{ status: 'open' }, { status: 'done' }]);
});

describe('when the subscription ends during Review with no free import left', () => {
  beforeEach(async () => {
    const context = await createTestContext();
    await addTestImports(context, 5);
    jest
      .spyOn(context.billing, 'getEntitlement')
      .mockResolvedValueOnce({ isPro: true, expiresAt: '2027-05-12T09:00:00.000Z' });
    await renderApp(context);
    await scanPage(context, ['Buy milk']);
    context.clock.setNow('2027-05-16T09:00');
    await pressButton('Import 1 task');
  });

  it('keeps the lines when the Paywall is closed', async () => {
    expect(screen.getByRole('button', { name: 'Subscribe' })).toBeOnTheScreen();

    await pressButton('Close');

    expect(getLineTexts()).toEqual(['Buy milk']);
  });

  it('finishes the import after a purchase', async () => {
    await pressButton('Subscribe');

    expect(await screen.findByText('1 task added to Work.')).toBeOnTheScreen();
  });
});
