import type { Page } from '@playwright/test';
import { type AppSettings, changeSettings, openApp } from '../support/app';
import { defineScreenState } from '../support/defineScreenState';
import { expect } from '../support/test';

async function openPaywall(page: Page, settings: AppSettings = {}) {
  await openApp(page, { sample: 1, ...settings });
  await page.getByRole('button', { name: /^\d+ Momentum/ }).tap();
  await page.getByRole('button', { name: 'Unlock your history' }).tap();
  await expect(page.getByRole('heading', { name: 'Inktrail Pro' })).toBeVisible();
}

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
  await page.getByRole('button', { name: 'Subscribe' }).tap();
  await expect(page.getByRole('button', { name: 'Restore' })).toBeDisabled();
});

defineScreenState('success', async (page) => {
  await openPaywall(page);
  await page.getByRole('button', { name: 'Subscribe' }).tap();
  await expect(page.getByText('Inktrail Pro is unlocked. Enjoy!')).toBeVisible();
});

defineScreenState('plans failed', async (page) => {
  await openPaywall(page, { billing: 'failing' });
  await expect(page.getByText('Plans didn’t load')).toBeVisible();
});

defineScreenState('pending', async (page) => {
  await openPaywall(page, { purchase: 'pending' });
  await page.getByRole('button', { name: 'Subscribe' }).tap();
  await expect(page.getByText(/waiting for approval/)).toBeVisible();
});

defineScreenState('cancelled', async (page) => {
  await openPaywall(page, { purchase: 'cancelled' });
  await page.getByRole('button', { name: 'Subscribe' }).tap();
  await expect(page.getByText(/^Purchase cancelled/)).toBeVisible();
});

defineScreenState('store unavailable', async (page) => {
  await openPaywall(page);
  await expect(page.getByRole('button', { name: 'Subscribe' })).toBeEnabled();
  await changeSettings(page, { billing: 'failing' });
  await page.getByRole('button', { name: 'Subscribe' }).tap();
  await expect(page.getByText('Store unavailable, try again.')).toBeVisible();
});

defineScreenState('nothing to restore', async (page) => {
  await openPaywall(page);
  await page.getByRole('button', { name: 'Restore' }).tap();
  await expect(page.getByText(/^No active subscription/)).toBeVisible();
});

for (const name of ['Terms', 'Privacy']) {
  defineScreenState(name, async (page) => {
    await openPaywall(page);
    await page.getByRole('button', { name }).tap();
    await expect(page.getByRole('heading', { name })).toBeVisible();
  });
}
