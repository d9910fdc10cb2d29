import { openApp } from '../support/app';
import { expect, test } from '../support/test';

test('changed settings persist across a relaunch', async ({ page }) => {
  await openApp(page, { sample: 1 });
  await page.getByRole('button', { name: 'Settings' }).tap();
  await page.getByRole('radio', { name: 'Dark' }).tap();
  await page.getByRole('button', { name: /^Default reminder/ }).tap();
  await page.getByRole('radio', { name: '30 min before' }).tap();
  await expect(page.getByRole('button', { name: /^Default reminder, 30 min before/ })).toBeVisible();

  await openApp(page);
  await page.getByRole('button', { name: 'Settings' }).tap();

  await expect(page.getByRole('radio', { name: 'Dark' })).toBeChecked();
  await expect(page.getByRole('button', { name: /^Default reminder, 30 min before/ })).toBeVisible();
});
