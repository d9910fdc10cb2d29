import type { Page } from '@playwright/test';
import { type AppSettings, changeSettings, openApp } from '../support/app';
import { defineScreenState } from '../support/defineScreenState';
import { EXPORT_TEXT, pickExportText } from '../support/documents';
import { tapButton } from '../support/tapButton';
import { expect } from '../support/test';

async function openDataSettings(page: Page, settings: AppSettings = {}) {
  await openApp(page, { sample: 1, ...settings });
  await tapButton(page, 'Settings');
  await page.getByRole('button', { name: 'Delete all data' }).scrollIntoViewIfNeeded();
}

defineScreenState('settings section', async (page) => {
  await openDataSettings(page);
  await expect(page.getByRole('button', { name: 'Export data' })).toBeVisible();
});

defineScreenState('export in progress', async (page) => {
  await openDataSettings(page);
  await changeSettings(page, { storage: 'reads-hang' });
  await tapButton(page, 'Export data');
  await expect(page.getByRole('progressbar', { name: 'Preparing your export' })).toBeVisible();
});

defineScreenState('export failed', async (page) => {
  await openDataSettings(page);
  await changeSettings(page, { storage: 'reads-fail' });
  await tapButton(page, 'Export data');
  await expect(page.getByText('Your data was not exported')).toBeVisible();
});

defineScreenState('restore confirmation', async (page) => {
  await openDataSettings(page);
  await pickExportText(page, EXPORT_TEXT);
  await expect(page.getByRole('button', { name: 'Replace my data' })).toBeVisible();
});

defineScreenState('restore on a new phone', async (page) => {
  await openApp(page);
  await pickExportText(page, EXPORT_TEXT);
  await expect(page.getByText('Restore this export?')).toBeVisible();
});

defineScreenState('notification offer on a new phone', async (page) => {
  await openApp(page);
  await pickExportText(page, EXPORT_TEXT);
  await tapButton(page, 'Restore');
  await expect(page.getByRole('button', { name: 'Turn on reminders' })).toBeVisible();
});

defineScreenState('restore refused with the longest message', async (page) => {
  await openDataSettings(page);
  await pickExportText(page, EXPORT_TEXT.replace('Buy stamps', 'Buy stamps and envelopes '.repeat(10)));
  await expect(page.getByText('has a title of more than 200 characters')).toBeVisible();
});

defineScreenState('export offer before deleting', async (page) => {
  await openDataSettings(page);
  await tapButton(page, 'Delete all data');
  await expect(page.getByText('Export a copy first?')).toBeVisible();
});

defineScreenState('delete confirmation for a subscriber', async (page) => {
  await openDataSettings(page, { billing: 'active' });
  await tapButton(page, 'Delete all data');
  await tapButton(page, 'Export first');
  await expect(page.getByText('It does not cancel your subscription.')).toBeVisible();
});
