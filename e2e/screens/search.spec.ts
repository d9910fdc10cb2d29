import type { Page } from '@playwright/test';
import { changeSettings, openApp } from '../support/app';
import { defineScreenState } from '../support/defineScreenState';
import { expect } from '../support/test';

async function openSearch(page: Page) {
  await openApp(page, { sample: 1, notificationPermission: 'granted' });
  await page.getByRole('button', { name: 'Search' }).tap();
  await expect(page.getByText('Find any task')).toBeVisible();
}

defineScreenState('empty', openSearch);

for (const [name, query, expectedText] of [
  ['results', 'the', 'Finished'],
  ['match in the notes', 'customer', '…Link the two customer stories.'],
  ['no results', 'zebra', 'No tasks match'],
  ['longest text', 'quarterly budget '.repeat(13), 'Try a shorter search'],
]) {
  defineScreenState(name, async (page) => {
    await openSearch(page);
    await page.getByLabel('Search tasks').fill(query);
    await expect(page.getByText(expectedText, { exact: true })).toBeVisible();
  });
}

defineScreenState('loading', async (page) => {
  await openSearch(page);
  await changeSettings(page, { storage: 'reads-hang' });
  await page.getByLabel('Search tasks').fill('budget');
  await expect(page.getByRole('progressbar')).toBeVisible();
});

defineScreenState('error', async (page) => {
  await openSearch(page);
  await changeSettings(page, { storage: 'reads-fail' });
  await page.getByLabel('Search tasks').fill('budget');
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
});
