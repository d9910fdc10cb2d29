import type { Page } from '@playwright/test';
import { type AppSettings, changeSettings, openApp } from '../support/app';
import { defineScreenState } from '../support/defineScreenState';
import { expect } from '../support/test';

async function openSettings(page: Page, settings: AppSettings = {}) {
  await openApp(page, { sample: 1, notificationPermission: 'granted', ...settings });
  await page.getByRole('button', { name: 'Settings' }).tap();
  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
}

defineScreenState('free', (page) => openSettings(page));

defineScreenState('active without exact alarms', async (page) => {
  await openSettings(page, { billing: 'active', exactAlarmPermission: 'denied' });
  await expect(page.getByRole('button', { name: 'Allow exact alarms' })).toBeVisible();
});

defineScreenState('in grace', async (page) => {
  await openSettings(page, { billing: 'active', notificationPermission: 'denied' });
  await changeSettings(page, { billing: 'failing', now: '2027-06-12T09:00' });
  await expect(page.getByText(/Pro stays on until 14 Jun/)).toBeVisible();
});

defineScreenState('lapsed with notifications off', async (page) => {
  await openSettings(page, { billing: 'expired', notificationPermission: 'blocked' });
  await expect(page.getByText(/Pro ended on 10 May/)).toBeVisible();
});

defineScreenState('about', async (page) => {
  await openSettings(page);
  await page.getByText('Version', { exact: true }).scrollIntoViewIfNeeded();
  await expect(page.getByRole('button', { name: 'Terms' })).toBeInViewport();
});

for (const name of ['Default reminder', 'Reminder time', 'Day starts at']) {
  defineScreenState(`${name} picker`, async (page) => {
    await openSettings(page);
    await page.getByRole('button', { name }).tap();
    await expect(page.getByRole('heading', { name })).toBeVisible();
  });
}
