import { screen } from '@testing-library/react-native';
import { getImportQuota } from '../../src/services/scan/getImportQuota';
import { createTestContext } from '../helpers/createTestContext';
import { enterText, pressButton, pressControl, renderApp } from '../helpers/renderApp';
import { addTestImports } from '../helpers/reviews';
import { renderReview, scanPage } from '../helpers/scanScreens';
import { listStoredTasks } from '../helpers/tasks';

const SIX_LINES = [
  'Buy milk',
  'Call the dentst',
  'Water the plants',
  'Return the books',
  'Pay rent',
  'Post the card',
];

it('acceptance 4: importing six lines, one unticked and one edited, creates five tasks and leaves 4 imports', async () => {
  const context = await renderReview(SIX_LINES);

  await pressControl('switch', 'Keep Pay rent');
  await enterText('Line 2', 'Call the dentist');
  await pressButton('Import 5 tasks');

  expect((await listStoredTasks(context)).map((task) => task.title)).toEqual([
    'Buy milk',
    'Call the dentist',
    'Water the plants',
    'Return the books',
    'Post the card',
  ]);
  expect(screen.getByText('5 tasks added to Work. 4 free imports left.')).toBeOnTheScreen();
});

it('acceptance 5: cancelling at Review leaves the quota unchanged and no image', async () => {
  const context = await renderReview(SIX_LINES);
  expect(screen.getByRole('heading', { name: 'Review' })).toBeOnTheScreen();

  await pressButton('Close');

  expect(screen.queryByRole('heading', { name: 'Review' })).toBeNull();
  expect(await getImportQuota(context)).toMatchObject({ remainingCount: 5 });
  expect(context.temporaryFiles.listUris()).toEqual([]);
});

it('acceptance 6: after five imports, Scan opens the Paywall and the camera does not start', async () => {
  const context = await createTestContext();
  await addTestImports(context, 5);
  await renderApp(context);

  await pressButton('Scan');

  expect(screen.getByRole('button', { name: 'Subscribe' })).toBeOnTheScreen();
  expect(context.camera.startCount).toBe(0);
});

it('acceptance 11: with the camera denied, Scan offers the photo picker and Settings', async () => {
  const context = await createTestContext();
  context.camera.permission = 'denied';
  await renderApp(context);

  await pressButton('Scan');

  expect(screen.getByRole('button', { name: 'Choose from photos' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
});

it('rescanning a page with two more ticks and a new line completes two tasks and adds one', async () => {
  const context = await renderReview([
    '[x] Book the train',
    '[ ] Pack the bag',
    '[ ] Print the map',
    '[ ] Make sandwiches',
  ]);
  await pressButton('Import 4 tasks');
  context.clock.setNow('2027-05-11T21:00');

  await scanPage(context, [
    '[x] Book the train',
    '[ ] Pack the bag',
    '[x] Print the map',
    '[x] Make sondwiches',
    '[ ] Borrow a tent',
  ]);
  await pressButton('Import 1 task, complete 2');

  expect(await listStoredTasks(context)).toMatchObject([
    { title: 'Book the train', status: 'done' },
    { title: 'Pack the bag', status: 'open' },
    { title: 'Print the map', status: 'done' },
    { title: 'Make sandwiches', status: 'done' },
    { title: 'Borrow a tent', status: 'open' },
  ]);
});
