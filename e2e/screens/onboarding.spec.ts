import type { Page } from '@playwright/test';
import { openApp } from '../support/app';
import { defineScreenState } from '../support/defineScreenState';
import { expect } from '../support/test';

async function openAreasStep(page: Page) {
  await openApp(page);
  await page.getByRole('button', { name: 'Get started' }).tap();
  await expect(page.getByText('Start with three areas')).toBeVisible();
}

defineScreenState('welcome', async (page) => {
  await openApp(page);
  await expect(page.getByText('Welcome to Inktrail')).toBeVisible();
});

defineScreenState('areas', openAreasStep);

defineScreenState('invalid areas', async (page) => {
  await openAreasStep(page);
  await page.getByLabel('Area 1 name').fill('Everything to do with the day job and more');
  await page.getByLabel('Area 2 name').fill('');
  await page.getByRole('button', { name: 'Continue' }).tap();
  await expect(page.getByText('Give the area a name.')).toBeVisible();
});

defineScreenState('reminders', async (page) => {
  await openAreasStep(page);
  await page.getByRole('button', { name: 'Continue' }).tap();
  await expect(page.getByRole('button', { name: 'Turn on reminders' })).toBeVisible();
});
