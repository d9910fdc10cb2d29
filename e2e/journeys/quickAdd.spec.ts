import type { Page } from '@playwright/test';
import { openApp } from '../support/app';
import { expect, test } from '../support/test';

function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

test.beforeEach(async ({ page }) => {
  await openApp(page, { sample: 1, notificationPermission: 'granted' });
  await getButton(page, 'Add').tap();
  await expect(page.getByLabel('Task title')).toBeFocused();
});

test('a plain task takes two taps and typing', async ({ page }) => {
  await page.keyboard.type('Order paper');
  await getButton(page, 'Add task').tap();

  await expect(page.getByText('Added to Work · Today')).toBeVisible();
});

test('titles typed without a pause after the return key all reach Today', async ({ page }) => {
  await page.keyboard.type('Order paper\nBook a room\n');
  await getButton(page, 'Dismiss').tap();

  await expect(page.getByRole('checkbox', { name: 'Order paper', exact: true })).toBeVisible();
  await expect(page.getByRole('checkbox', { name: 'Book a room', exact: true })).toBeVisible();
});

test('removing a chip returns its words to the title', async ({ page }) => {
  await page.keyboard.type('Plan lunch tomorrow 3pm !high');
  await getButton(page, 'Remove Tomorrow').tap();
  await getButton(page, 'Add task').tap();
  await getButton(page, 'Dismiss').tap();

  await expect(getButton(page, /^Plan lunch tomorrow, 15:00, On time, High/)).toBeVisible();
});

test('a calendar choice wins over the typed date', async ({ page }) => {
  await page.keyboard.type('Order paper tomorrow');
  await getButton(page, 'Date, Tomorrow').tap();
  await getButton(page, 'Friday 21 May').tap();
  await getButton(page, 'Add task').tap();

  await expect(page.getByText('Added to Work · Fri 21 May')).toBeVisible();
});

test('typing continues after a parent is found with the filter', async ({ page }) => {
  await getButton(page, 'Parent').tap();
  await page.getByLabel('Filter tasks').fill('TILES');
  await page.getByRole('radio', { name: /^Choose tiles/ }).tap();
  await page.keyboard.type('Order samples\n');

  await expect(page.getByText('Added to Choose tiles · Today')).toBeVisible();
});
