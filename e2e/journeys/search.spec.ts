import { openApp } from '../support/app';
import { expect, test } from '../support/test';

test('a word typed without its accent finds a note and opens its task', async ({ page }) => {
  await openApp(page, { sample: 1 });
  await page.getByRole('button', { name: 'Search' }).tap();

  await page.getByLabel('Search tasks').pressSequentially('CAFE');
  await page.getByRole('button', { name: /^Renew passport/ }).tap();

  await expect(page.getByLabel('Notes')).toHaveValue('Photo booth next to the café.');
});
