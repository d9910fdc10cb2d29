import type { Page } from '@playwright/test';
import { changeSettings, openApp, type AppSettings } from '../support/app';
import { defineScreenState } from '../support/defineScreenState';
import { dismissSheet } from '../support/dismissSheet';
import { expect } from '../support/test';

async function openQuickAdd(page: Page, text: string, settings: AppSettings = {}) {
  await openApp(page, { sample: 1, notificationPermission: 'granted', ...settings });
  await page.getByRole('button', { name: 'Add', exact: true }).tap();
  await page.getByLabel('Task title').fill(text);
}

async function openPicker(page: Page, name: string) {
  await openQuickAdd(page, 'Call dentist tomorrow 3:30pm');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: new RegExp(`^${name}`) })
    .tap();
  await expect(page.getByRole('dialog', { name })).toBeVisible();
}

defineScreenState('empty', async (page) => {
  await openQuickAdd(page, '');
  await expect(page.getByRole('button', { name: 'Date, Today' })).toBeVisible();
});

defineScreenState('typed details', async (page) => {
  await openQuickAdd(page, 'Call dentist tomorrow 3pm !high #personal');
  await expect(page.getByRole('button', { name: 'Area, Personal' })).toBeVisible();
});

defineScreenState('added', async (page) => {
  await openQuickAdd(page, 'Call dentist tomorrow');
  await page.keyboard.press('Enter');
  await expect(page.getByText('Added to Work · Tomorrow')).toBeVisible();
});

defineScreenState('notifications off', async (page) => {
  await openQuickAdd(page, 'Stand-up every weekday 10am remind me 10 min before', {
    notificationPermission: 'blocked',
  });
  await expect(page.getByText('Notifications are off')).toBeVisible();
});

defineScreenState('title too long', async (page) => {
  await openQuickAdd(page, 'Compare the quotes for the kitchen and the hallway. '.repeat(4));
  await expect(page.getByText(/over the limit of 200/)).toBeVisible();
});

defineScreenState('failed save', async (page) => {
  await openQuickAdd(page, 'Call dentist');
  await changeSettings(page, { storage: 'writes-fail' });
  await page.keyboard.press('Enter');
  await expect(page.getByText(/could not be saved/)).toBeVisible();
});

defineScreenState('failed save behind the next title', async (page) => {
  await openQuickAdd(page, 'Call dentist');
  await changeSettings(page, { storage: 'reads-hang' });
  await page.keyboard.press('Enter');
  await page.getByLabel('Task title').fill('Buy stamps');
  await changeSettings(page, { storage: 'writes-fail' });
  await expect(page.getByText('“Call dentist” was not added')).toBeVisible();
});

defineScreenState('discard dialog', async (page) => {
  await openQuickAdd(page, 'Call dentist');
  await dismissSheet(page);
  await expect(page.getByRole('dialog', { name: 'Discard this task?' })).toBeVisible();
});

for (const name of ['Date', 'Time', 'Priority', 'Reminder', 'Repeat', 'Area', 'Parent']) {
  defineScreenState(`${name} picker`, (page) => openPicker(page, name));
}

defineScreenState('Parent picker without a match', async (page) => {
  await openPicker(page, 'Parent');
  await page.getByLabel('Filter tasks').fill('zebra');
  await expect(page.getByText('No tasks match')).toBeVisible();
});

defineScreenState('Time picker with 12 hours', async (page) => {
  // Chromium reports no hour cycle for a date format, which is where expo-localization reads it.
  await page.addInitScript(() => {
    const { resolvedOptions } = Intl.DateTimeFormat.prototype;
    Intl.DateTimeFormat.prototype.resolvedOptions = function () {
      return { ...resolvedOptions.call(this), hourCycle: 'h12' };
    };
  });
  await openPicker(page, 'Time');
  await expect(page.getByRole('radio', { name: 'PM' })).toBeChecked();
});
