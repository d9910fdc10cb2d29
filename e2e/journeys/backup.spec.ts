import { openApp } from '../support/app';
import { pickExportFile } from '../support/documents';
import { expect, test } from '../support/test';

test('an export brings the planner back after all data is deleted', async ({ page }) => {
  await openApp(page, { sample: 1 });
  await expect(page.getByRole('checkbox', { name: 'Send the quarterly budget' })).toBeVisible();
  const momentumButton = page.getByRole('button', { name: /^\d+ Momentum/ });
  const momentumLabel = await momentumButton.getAttribute('aria-label');

  await page.getByRole('button', { name: 'Settings' }).tap();
  const downloadEvent = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Export data' }).tap();
  const download = await downloadEvent;
  expect(download.suggestedFilename()).toBe('inktrail-2027-05-11.json');

  for (const name of ['Delete all data', 'Delete without exporting', 'Delete everything']) {
    await page.getByRole('button', { name }).tap();
  }
  await expect(page.getByText('Welcome to Inktrail')).toBeVisible();

  await pickExportFile(page, await download.path());
  await page.getByRole('button', { name: 'Restore', exact: true }).tap();
  await page.getByRole('button', { name: 'Turn on reminders' }).tap();
  await expect(page.getByText('Your data is restored.')).toBeVisible();

  await openApp(page);
  await expect(page.getByRole('checkbox', { name: 'Send the quarterly budget' })).toBeVisible();
  await expect(momentumButton).toHaveAttribute('aria-label', momentumLabel ?? '');
});
