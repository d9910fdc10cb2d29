import { openApp, waitForPreloading } from '../support/app';
import { expect, test } from '../support/test';

test.beforeEach(async ({ page }) => {
  await openApp(page, { sample: 1 });
  await waitForPreloading(page);
});

test('the preloaded Quick Add stays below the screen', async ({ page }) => {
  await expect(page.getByLabel('Task title')).not.toBeInViewport();
});

test('the preloaded Quick Add rises to its full height', async ({ page }) => {
  await page.getByRole('button', { name: 'Add', exact: true }).tap();

  await expect(page.getByLabel('Task title')).toBeInViewport({ ratio: 1 });
  await expect(page.getByRole('button', { name: 'Add task' })).toBeInViewport({ ratio: 1 });
});

test('the preloaded board opens at the avatar', async ({ page }) => {
  await page.getByRole('tab', { name: 'Adventure' }).tap();

  await expect(page.getByText(/to move on/)).toBeInViewport({ ratio: 1 });
});
