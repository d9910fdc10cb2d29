import type { Page } from '@playwright/test';
import { addLongestTask } from '../support/addLongestTask';
import { type AppSettings, changeSettings, openApp } from '../support/app';
import { defineScreenState } from '../support/defineScreenState';
import { expect } from '../support/test';

async function openUpcoming(page: Page, { storage = 'working', ...settings }: AppSettings = {}) {
  await openApp(page, { sample: 1, notificationPermission: 'granted', ...settings });
  await page.getByRole('button', { name: 'Upcoming' }).waitFor();
  await changeSettings(page, { storage });
  await page.getByRole('button', { name: 'Upcoming' }).tap();
}

defineScreenState('week', async (page) => {
  await openUpcoming(page);
  await page.getByRole('button', { name: /^Wednesday 12 May/ }).tap();
  await expect(page.getByRole('checkbox', { name: 'Book an eye test' })).toBeVisible();
});

defineScreenState('month', async (page) => {
  await openUpcoming(page);
  await page.getByRole('button', { name: /^Sunday 16 May/ }).tap();
  await page.getByRole('button', { name: 'May 2027, show month' }).tap();
  await expect(page.getByText('Nothing planned yet')).toBeVisible();
});

defineScreenState('no date section', async (page) => {
  await openUpcoming(page);
  await page.getByRole('button', { name: /^No date/ }).tap();
  await expect(page.getByRole('checkbox', { name: 'Renew passport' })).toBeVisible();
});

defineScreenState('longest text', async (page) => {
  await openApp(page, { taskCount: 0, notificationPermission: 'granted' });
  await addLongestTask(page);
  await page.getByRole('button', { name: 'Upcoming' }).tap();
  await expect(page.getByText('Repeats at 10:00').first()).toBeVisible();
});

defineScreenState('empty', async (page) => {
  await openUpcoming(page, { taskCount: 0 });
  await expect(page.getByText('A clear trail ahead')).toBeVisible();
});

defineScreenState('loading', async (page) => {
  await openUpcoming(page, { storage: 'reads-hang' });
  await expect(page.getByRole('progressbar')).toBeVisible();
});

defineScreenState('error', async (page) => {
  await openUpcoming(page, { storage: 'reads-fail' });
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
});
