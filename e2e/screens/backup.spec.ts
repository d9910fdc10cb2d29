import { readFileSync } from 'node:fs';
import path from 'node:path';
import type { Page } from '@playwright/test';
import { type AppSettings, changeSettings, openApp } from '../support/app';
import { defineScreenState } from '../support/defineScreenState';
import { pickExportFile } from '../support/documents';
import { expect } from '../support/test';

const EXPORT_TEXT = readFileSync(path.join(__dirname, '../../tests/fixtures/export-v1.json'), 'utf8');

function tapButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true }).tap();
}

async function openDataSettings(page: Page, settings: AppSettings = {}) {
  await openApp(page, { sample: 1, ...settings });
  await tapButton(page, 'Settings');
  await page.getByRole('button', { name: 'Delete all data' }).scrollIntoViewIfNeeded();
}

function pickText(page: Page, text: string) {
  return pickExportFile(page, {
    name: 'inktrail.json',
    mimeType: 'application/json',
    buffer: Buffer.from(text),
  });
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
  await pickText(page, EXPORT_TEXT);
  await expect(page.getByRole('button', { name: 'Replace my data' })).toBeVisible();
});

defineScreenState('restore on a new phone', async (page) => {
  await openApp(page);
  await pickText(page, EXPORT_TEXT);
  await expect(page.getByText('Restore this export?')).toBeVisible();
});

defineScreenState('restore refused with the longest message', async (page) => {
  await openDataSettings(page);
  await pickText(page, EXPORT_TEXT.replace('Buy stamps', 'Buy stamps and envelopes '.repeat(10)));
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
