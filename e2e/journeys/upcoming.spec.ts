import { openApp } from '../support/app';
import { dismissSheet } from '../support/dismissSheet';
import { expect, test } from '../support/test';

test('a task added on a day chosen in the month appears under that day', async ({ page }) => {
  await openApp(page, { sample: 1 });
  await page.getByRole('button', { name: 'Upcoming' }).tap();
  await page.getByRole('button', { name: 'May 2027, show month' }).tap();
  await page.getByRole('button', { name: /^Wednesday 19 May/ }).tap();

  await page.getByRole('button', { name: 'Add a task on 19 May' }).tap();
  await page.getByLabel('Task title').fill('Collect the parcel');
  await page.getByRole('button', { name: 'Add task' }).tap();
  await dismissSheet(page);

  await expect(page.getByRole('checkbox', { name: 'Collect the parcel' })).toBeVisible();
  await expect(page.getByRole('button', { name: /^Wednesday 19 May, 1 open task/ })).toBeVisible();
});

test('completing a repeating task shows its next occurrence', async ({ page }) => {
  await openApp(page, { sample: 1 });
  await page.getByRole('checkbox', { name: 'Run 5k by the river' }).tap();

  await page.getByRole('button', { name: 'Upcoming' }).tap();
  await page.getByRole('button', { name: /^Thursday 13 May/ }).tap();

  await expect(page.getByRole('checkbox', { name: 'Run 5k by the river' })).not.toBeChecked();
});
