import { openApp } from '../support/app';
import { expect, test } from '../support/test';

test('URL settings are removed from the address once applied', async ({ page }) => {
  await openApp(page, { billing: 'active' });

  await expect(page).toHaveURL('/');
});

test('dev settings persist across a reload', async ({ page }) => {
  await openApp(page, { billing: 'expired', panel: 'visible' });

  await page.reload();
  await page.getByRole('button', { name: 'Open dev panel' }).tap();

  await expect(page.getByRole('radio', { name: 'expired' })).toBeChecked();
});

test('on a wide window, the side panel changes the settings of the embedded app', async ({ page }) => {
  await page.setViewportSize({ width: 1440, height: 900 });
  await page.goto('/');
  const app = page.getByTitle('Inktrail').contentFrame();
  await app.getByRole('button', { name: 'Open dev panel' }).tap();

  await page.getByRole('radio', { name: 'expired' }).tap();

  await expect(app.getByRole('radio', { name: 'expired' })).toBeChecked();
});
