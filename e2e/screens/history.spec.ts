import type { Page } from '@playwright/test';
import { changeSettings, openApp } from '../support/app';
import { defineScreenState } from '../support/defineScreenState';
import { finishOnboarding } from '../support/onboarding';
import { expect } from '../support/test';

async function openHistory(page: Page) {
  await page.getByRole('button', { name: /^\d+ Momentum/ }).tap();
  await page.getByRole('button', { name: 'See your history' }).tap();
  await expect(page.getByRole('heading', { name: 'May 2027' })).toBeVisible();
}

async function openSampleHistory(page: Page) {
  await openApp(page, { sample: 1, billing: 'active' });
  await openHistory(page);
}

defineScreenState('current month', openSampleHistory);

defineScreenState('previous month', async (page) => {
  await openSampleHistory(page);
  await page.getByRole('button', { name: 'Previous month' }).tap();
  await page.getByText('Active days').scrollIntoViewIfNeeded();
  await expect(page.getByText('Average in April')).toBeVisible();
});

defineScreenState('day breakdown', async (page) => {
  await openSampleHistory(page);
  await page.getByRole('button', { name: /^Wednesday 5 May/ }).tap();
  await expect(page.getByRole('heading', { name: 'Wednesday 5 May' })).toBeVisible();
});

defineScreenState('first week', async (page) => {
  await openApp(page, { billing: 'active' });
  await finishOnboarding(page);
  await openHistory(page);
  await expect(page.getByText('Day 1 of your first week')).toBeVisible();
});

defineScreenState('locked', async (page) => {
  await openSampleHistory(page);
  await changeSettings(page, { billing: 'expired' });
  await expect(page.getByRole('heading', { name: 'History comes with Pro' })).toBeVisible();
});

defineScreenState('loading', async (page) => {
  await openApp(page, { sample: 1, billing: 'active' });
  await page.getByRole('button', { name: /^\d+ Momentum/ }).tap();
  await changeSettings(page, { storage: 'reads-hang' });
  await page.getByRole('button', { name: 'See your history' }).tap();
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCSS('opacity', '1');
});

defineScreenState('error', async (page) => {
  await openSampleHistory(page);
  await changeSettings(page, { storage: 'reads-fail', now: '2027-05-12T09:00' });
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
});
