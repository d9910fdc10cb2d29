import type { Page } from '@playwright/test';
import { openApp } from '../support/app';
import { expect, test } from '../support/test';

function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

test.beforeEach(async ({ page }) => {
  await openApp(page, { sample: 1, notificationPermission: 'granted' });
  await getButton(page, /^Send the quarterly budget/).tap();
});

test('text typed just before going back survives a restart', async ({ page }) => {
  await page.getByRole('textbox', { name: 'Notes' }).fill('Attach the forecast');
  await page.getByRole('textbox', { name: 'Title' }).fill('Send the annual budget');
  await getButton(page, 'Back').tap();
  await expect(getButton(page, /^Send the annual budget/)).toBeVisible();

  await openApp(page);
  await getButton(page, /^Send the annual budget/).tap();

  await expect(page.getByRole('textbox', { name: 'Notes' })).toHaveValue('Attach the forecast');
});

test('ticking one of two added subtasks shows half the progress', async ({ page }) => {
  await getButton(page, 'Add a subtask').tap();
  await page.getByLabel('Task title').pressSequentially('Collect receipts\nCheck totals\n');
  await getButton(page, 'Dismiss').tap();

  await page.getByRole('checkbox', { name: 'Collect receipts' }).tap();

  await expect(page.getByText('50% done')).toBeVisible();
});

test('skipping a task that repeats on chosen weekdays leads to the next of them', async ({ page }) => {
  await getButton(page, 'Repeat, Never').tap();
  await page.getByRole('checkbox', { name: 'Fri' }).tap();
  await getButton(page, 'Set repeat').tap();

  await getButton(page, 'Skip this time').tap();
  await getButton(page, 'Open next').tap();

  await expect(getButton(page, 'Date, Fri 14 May')).toBeVisible();
});

test('choosing a parent moves the task to its area', async ({ page }) => {
  await getButton(page, 'Parent, None').tap();
  await page.getByLabel('Filter tasks').fill('quotes');
  await page.getByRole('radio', { name: /^Get two quotes/ }).tap();

  await expect(getButton(page, 'Area, Kitchen refit')).toBeVisible();
});

test('a cancelled task can be reopened', async ({ page }) => {
  await getButton(page, 'More actions').tap();
  await getButton(page, /^Cancel task/).tap();

  await getButton(page, 'Reopen').tap();

  await expect(getButton(page, 'Carry to tomorrow')).toBeVisible();
});

test('Undo returns a deleted task to Today', async ({ page }) => {
  await getButton(page, 'More actions').tap();
  await getButton(page, 'Delete task').tap();
  await expect(getButton(page, /^Draft launch email/)).toBeVisible();
  await expect(getButton(page, /^Send the quarterly budget/)).toBeHidden();

  await getButton(page, 'Undo').tap();

  await expect(getButton(page, /^Send the quarterly budget/)).toBeVisible();
});

test('the breadcrumb opens the outline of the area', async ({ page }) => {
  await getButton(page, 'Open Work').tap();

  await expect(page.getByRole('checkbox', { name: 'Hire a designer' })).toBeVisible();
});
