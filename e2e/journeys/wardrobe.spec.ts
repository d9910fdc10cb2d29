import { buyItem, openAppAfterCompletions, openWardrobe, selectItem } from '../support/adventure';
import { openApp } from '../support/app';
import { expect, test } from '../support/test';

test.beforeEach(async ({ page }) => {
  await openAppAfterCompletions(page, 6);
  await openWardrobe(page);
  await buyItem(page, 'Hats', 'Beanie');
});

test('a hat bought at the first checkpoint is still worn after a restart', async ({ page }) => {
  await openApp(page);
  await openWardrobe(page);

  await expect(page.getByRole('radio', { name: 'Beanie, Wearing' })).toBeChecked();
  await expect(page.getByRole('img', { name: 'Balance: 1 coin' })).toBeVisible();
});

test('a hat that was taken off can be worn again at no cost', async ({ page }) => {
  await selectItem(page, 'Hats', 'No hat');
  await page.getByRole('button', { name: 'Take off hat' }).tap();

  await page.getByRole('radio', { name: 'Beanie, Owned' }).tap();
  await page.getByRole('button', { name: 'Wear Beanie' }).tap();

  await expect(page.getByRole('radio', { name: 'Beanie, Wearing' })).toBeChecked();
  await expect(page.getByRole('img', { name: 'Balance: 1 coin' })).toBeVisible();
});
