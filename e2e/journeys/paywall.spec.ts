import { openApp } from '../support/app';
import { expect, test } from '../support/test';

test('a purchase continues to History, whose Back button returns to Today', async ({ page }) => {
  await openApp(page, { sample: 1 });
  await page.getByRole('button', { name: /^\d+ Momentum/ }).tap();
  await page.getByRole('button', { name: 'Unlock your history' }).tap();

  await page.getByRole('radio', { name: /^Monthly/ }).tap();
  await page.getByRole('button', { name: 'Subscribe' }).tap();
  await expect(page.getByRole('heading', { name: 'May 2027' })).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).tap();

  await expect(page.getByRole('heading', { name: 'Today', exact: true })).toBeVisible();
});

test('a subscription persists across a relaunch without the store', async ({ page }) => {
  await openApp(page, { sample: 1 });
  await page.getByRole('button', { name: 'Settings' }).tap();
  await page.getByRole('button', { name: 'See Pro' }).tap();
  await page.getByRole('button', { name: 'Subscribe' }).tap();
  await expect(page.getByText('Active until 11 May 2028')).toBeVisible();

  await openApp(page, { billing: 'failing' });
  await page.getByRole('button', { name: 'Settings' }).tap();

  await expect(page.getByText('Active until 11 May 2028')).toBeVisible();
});
