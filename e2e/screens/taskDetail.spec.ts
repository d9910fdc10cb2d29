import type { Page } from '@playwright/test';
import { changeSettings, openApp, type AppSettings } from '../support/app';
import { openWorkOutline } from '../support/areas';
import { defineScreenState } from '../support/defineScreenState';
import { dismissSheet } from '../support/dismissSheet';
import { tapButton } from '../support/tapButton';
import { expect } from '../support/test';

async function openTask(page: Page, title: string, settings: AppSettings = {}) {
  await openApp(page, { sample: 1, notificationPermission: 'granted', ...settings });
  await tapButton(page, new RegExp(`^${title}`));
  await expect(page.getByRole('textbox', { name: 'Title' })).toHaveValue(title);
}

defineScreenState('carried', (page) => openTask(page, 'Draft launch email'));

defineScreenState('repeating', (page) => openTask(page, 'Run 5k by the river'));

defineScreenState('done', (page) => openTask(page, 'Morning stretch'));

defineScreenState('subtasks', async (page) => {
  await openTask(page, 'Draft launch email');
  await tapButton(page, 'Open Spring launch');
  await expect(page.getByText('25% done')).toBeVisible();
  await page.getByRole('button', { name: 'Add a subtask' }).scrollIntoViewIfNeeded();
});

defineScreenState('fourth level', async (page) => {
  await openTask(page, 'Proofread pricing page');
  await tapButton(page, 'Add a subtask');
  await page.getByLabel('Task title').fill('Check the footnotes');
  await page.keyboard.press('Enter');
  await dismissSheet(page);
  await tapButton(page, /^Check the footnotes/);
  await expect(page.getByText('No room for subtasks')).toBeVisible();
});

defineScreenState('notifications off', async (page) => {
  await openTask(page, 'Send the quarterly budget', { notificationPermission: 'blocked' });
  await expect(page.getByText('Notifications are off')).toBeVisible();
});

defineScreenState('exact alarms off', async (page) => {
  await openTask(page, 'Send the quarterly budget', { exactAlarmPermission: 'denied' });
  await expect(page.getByText(/may arrive late/)).toBeVisible();
});

defineScreenState('menu', async (page) => {
  await openTask(page, 'Run 5k by the river');
  await tapButton(page, 'More actions');
  await expect(page.getByRole('button', { name: 'Delete task' })).toBeVisible();
});

defineScreenState('skipped', async (page) => {
  await openTask(page, 'Run 5k by the river');
  await tapButton(page, 'Skip this time');
  await expect(page.getByRole('button', { name: 'Open next' })).toBeVisible();
});

defineScreenState('longest text', async (page) => {
  const sentence = 'Compare each price with the signed agreement now. ';
  await openTask(page, 'Proofread pricing page');
  await page.getByRole('textbox', { name: 'Title' }).fill(sentence.repeat(4));
  await page.getByRole('textbox', { name: 'Notes' }).fill(sentence.repeat(101));
  await expect(page.getByText('5,050 / 5,000')).toBeVisible();
});

defineScreenState('leaving without a title', async (page) => {
  await openTask(page, 'Draft launch email');
  await page.getByRole('textbox', { name: 'Title' }).clear();
  await tapButton(page, 'Back');
  await expect(page.getByRole('dialog', { name: 'Discard your changes?' })).toBeVisible();
});

defineScreenState('deleted', async (page) => {
  await openTask(page, 'Draft launch email');
  await tapButton(page, 'Open Spring launch');
  await expect(page.getByText('25% done')).toBeVisible();
  await tapButton(page, 'More actions');
  await tapButton(page, 'Delete task');
  await tapButton(page, 'Delete 6 tasks');
  await expect(page.getByText('This task no longer exists')).toBeVisible();
});

defineScreenState('loading', async (page) => {
  await openTask(page, 'Draft launch email');
  await changeSettings(page, { storage: 'reads-hang' });
  await tapButton(page, 'Open Spring launch');
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
});

defineScreenState('error', async (page) => {
  await openTask(page, 'Draft launch email');
  await changeSettings(page, { storage: 'reads-fail' });
  await tapButton(page, 'Open Spring launch');
  await expect(page.getByText('This didn’t load')).toBeVisible();
});

defineScreenState('archived area', async (page) => {
  await openWorkOutline(page);
  await tapButton(page, 'Area options');
  await tapButton(page, /^Archive area/);
  await page.getByRole('tab', { name: 'Today' }).tap();
  await tapButton(page, 'Search');
  await page.getByLabel('Search tasks').fill('photographer');
  await tapButton(page, /^Brief the photographer/);
  await expect(page.getByText(/^Work is archived/)).toBeVisible();
});
