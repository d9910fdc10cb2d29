import {
  chooseBoard,
  getBoardButton,
  openAppAfterCompletions,
  openTab,
  toggleTasks,
} from '../support/adventure';
import { changeSettings } from '../support/app';
import { expect, test } from '../support/test';

test('ticking to a checkpoint celebrates, pays and moves the avatar', async ({ page }) => {
  await openAppAfterCompletions(page, 5);

  await toggleTasks(page, 1);
  await expect(page.getByText('Checkpoint reached!')).toBeVisible();
  await openTab(page, 'Adventure');

  await expect(page.getByRole('img', { name: 'Balance: 31 coins' })).toBeVisible();
  await expect(getBoardButton(page)).toContainText('Step 2 of 11');
  await expect(page.getByText('3 tasks to move on')).toBeInViewport();
});

test('a celebration lets touches through to the control below it', async ({ page }) => {
  await openAppAfterCompletions(page, 5);
  await toggleTasks(page, 1);
  await expect(page.getByText('Checkpoint reached!')).toBeVisible();

  // Without `force`, Playwright would wait for a blocking celebration to end.
  await page.getByRole('button', { name: 'Settings' }).tap({ force: true });

  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
});

test('a premium board opens after subscribing from the board picker', async ({ page }) => {
  await openAppAfterCompletions(page, 0);
  await openTab(page, 'Adventure');

  await chooseBoard(page, 'Starfall Ridge');
  await page.getByRole('button', { name: 'Subscribe' }).tap();

  await expect(getBoardButton(page)).toContainText('Starfall Ridge');
});

test('after a lapse the user continues from their position on a free board', async ({ page }) => {
  await openAppAfterCompletions(page, 9, { billing: 'active' });
  await openTab(page, 'Adventure');
  await chooseBoard(page, 'Saffron Dunes');
  await expect(getBoardButton(page)).toContainText('Saffron Dunes');

  await changeSettings(page, { billing: 'expired' });
  await page.getByRole('button', { name: 'Play a free board' }).tap();

  await expect(getBoardButton(page)).toHaveAccessibleName('Choose a board. Fern Meadow, Step 3 of 11');
});
