import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { type AppSettings, changeSettings, openApp } from '../support/app';
import { defineScreenState } from '../support/defineScreenState';
import { EXPORT_TEXT, pickExportText } from '../support/documents';
import { tapButton } from '../support/tapButton';
import { expect } from '../support/test';

async function openPaywall(page: Page, settings: AppSettings = {}) {
  await openApp(page, { sample: 1, ...settings });
  await page.getByRole('button', { name: /^\d+ Momentum/ }).tap();
  await tapButton(page, 'Unlock your history');
  await expect(page.getByRole('heading', { name: 'Inktrail Pro' })).toBeVisible();
}

async function openPaywallWithoutImports(page: Page) {
  const importRecords = Array.from({ length: 5 }, () => ({
    id: randomUUID(),
    monthKey: '2027-05',
    createdAt: '2027-05-10T09:00:00.000Z',
    lineCount: 1,
  }));
  await openApp(page, { notificationPermission: 'granted' });
  await pickExportText(page, JSON.stringify({ ...JSON.parse(EXPORT_TEXT), importRecords }));
  await tapButton(page, 'Restore');
  await expect(page.getByText('Your data is restored.')).toBeVisible();
  await tapButton(page, 'Scan');
  await expect(page.getByText('They reset on 1 June.')).toBeVisible();
}

defineScreenState('quota', async (page) => {
  await openPaywallWithoutImports(page);
  await expect(page.getByRole('alert')).toBeHidden();
});

defineScreenState('success over the camera', async (page) => {
  await openPaywallWithoutImports(page);
  await tapButton(page, 'Subscribe');
  await expect(page.getByRole('button', { name: 'Take photo' })).toBeEnabled();
});

defineScreenState('plans', async (page) => {
  await openPaywall(page);
  await expect(page.getByRole('radio', { name: /^Yearly/ })).toBeChecked();
});

defineScreenState('loading', async (page) => {
  await openPaywall(page, { billing: 'hangs' });
  await expect(page.getByRole('progressbar', { name: 'Loading plans' })).toBeVisible();
});

defineScreenState('purchasing', async (page) => {
  await openPaywall(page);
  await expect(page.getByRole('button', { name: 'Subscribe' })).toBeEnabled();
  await changeSettings(page, { billing: 'hangs' });
  await tapButton(page, 'Subscribe');
  await expect(page.getByRole('button', { name: 'Restore' })).toBeDisabled();
});

defineScreenState('success', async (page) => {
  await openPaywall(page);
  await tapButton(page, 'Subscribe');
  await expect(page.getByText('Inktrail Pro is unlocked. Enjoy!')).toBeVisible();
});

defineScreenState('plans failed', async (page) => {
  await openPaywall(page, { billing: 'failing' });
  await expect(page.getByText('Plans didn’t load')).toBeVisible();
});

defineScreenState('pending', async (page) => {
  await openPaywall(page, { purchase: 'pending' });
  await tapButton(page, 'Subscribe');
  await expect(page.getByText(/waiting for approval/)).toBeVisible();
});

defineScreenState('cancelled', async (page) => {
  await openPaywall(page, { purchase: 'cancelled' });
  await tapButton(page, 'Subscribe');
  await expect(page.getByText(/^Purchase cancelled/)).toBeVisible();
});

defineScreenState('store unavailable', async (page) => {
  await openPaywall(page);
  await expect(page.getByRole('button', { name: 'Subscribe' })).toBeEnabled();
  await changeSettings(page, { billing: 'failing' });
  await tapButton(page, 'Subscribe');
  await expect(page.getByText('Store unavailable, try again.')).toBeVisible();
});

defineScreenState('nothing to restore', async (page) => {
  await openPaywall(page);
  await tapButton(page, 'Restore');
  await expect(page.getByText(/^No active subscription/)).toBeVisible();
});

for (const name of ['Terms', 'Privacy']) {
  defineScreenState(name, async (page) => {
    await openPaywall(page);
    await page.getByRole('button', { name }).tap();
    await expect(page.getByRole('heading', { name })).toBeVisible();
  });
}
