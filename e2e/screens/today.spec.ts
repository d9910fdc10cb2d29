import type { Page } from '@playwright/test';
import { addLongestTask } from '../support/addLongestTask';
import { type AppSettings, changeSettings, openApp } from '../support/app';
import { defineScreenState } from '../support/defineScreenState';
import { startTouch } from '../support/gestures';
import { finishOnboarding } from '../support/onboarding';
import { expect } from '../support/test';

async function openToday(page: Page, settings: AppSettings = {}) {
  await openApp(page, { sample: 1, notificationPermission: 'granted', ...settings });
  await expect(page.getByRole('checkbox', { name: 'Send the quarterly budget' })).toBeVisible();
}

defineScreenState('morning', (page) => openToday(page));

defineScreenState('evening', (page) => openToday(page, { now: '2027-05-11T19:00' }));

defineScreenState('night with reminders off', (page) =>
  openToday(page, { now: '2027-09-29T23:00', notificationPermission: 'blocked' }),
);

defineScreenState('empty', async (page) => {
  await openApp(page, { now: '2027-05-11T14:00' });
  await finishOnboarding(page);
  await expect(page.getByText('Nothing planned — add or scan a list.')).toBeVisible();
});

defineScreenState('all done', async (page) => {
  await openApp(page, { sample: 1, taskCount: 1 });
  await page.getByRole('checkbox').tap();
  await expect(page.getByText('All done for today')).toBeVisible();
});

defineScreenState('swiping', async (page) => {
  await openToday(page);
  // On a row with longer text, the swipe clips words from the middle of what axe compares with the name.
  const row = page.getByRole('button', { name: /^Proofread pricing page/ });
  await row.evaluate((element) => element.scrollIntoView({ block: 'center' }));
  const touch = await startTouch(row);
  await touch.moveBy({ x: -200 });
  await expect(page.getByText('Carry to tomorrow').first()).toBeVisible();
});

defineScreenState('Momentum sheet', async (page) => {
  await openToday(page);
  await page.getByRole('button', { name: /^\d+ Momentum/ }).tap();
  await expect(page.getByRole('button', { name: 'Unlock your history' })).toBeVisible();
});

defineScreenState('longest text', async (page) => {
  await openToday(page);
  await addLongestTask(page);
});

defineScreenState('loading', async (page) => {
  await openApp(page);
  // Onboarding needs working reads, so they hang only once the tabs have mounted.
  await page.evaluate(() => {
    new MutationObserver((_, observer) => {
      if (!document.querySelector('[role="tablist"]')) return;
      observer.disconnect();
      window.applyDevSettings('storage=reads-hang');
    }).observe(document.body, { childList: true, subtree: true });
  });
  await finishOnboarding(page);
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
});

defineScreenState('error', async (page) => {
  await openToday(page, { notificationPermission: 'blocked' });
  await changeSettings(page, { storage: 'reads-fail', now: '2027-05-12T09:00' });
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
});

defineScreenState('database recovery', async (page) => {
  await openApp(page, { storage: 'open-fails' });
  await expect(page.getByText('Your planner would not open')).toBeVisible();
});
