import type { Page } from '@playwright/test';
import { type AppSettings, openApp } from './app';
import { expect } from './test';

/** A generated planner has this many open tasks. Each further task is a completed one. */
const OPEN_TASK_COUNT = 300;

export async function openAppAfterCompletions(
  page: Page,
  completionCount: number,
  settings: AppSettings = {},
) {
  await openApp(page, { taskCount: OPEN_TASK_COUNT + completionCount, ...settings });
  await expect(page.getByRole('checkbox').first()).toBeVisible();
}

export async function openTab(page: Page, name: 'Today' | 'Adventure') {
  await page.getByRole('tab', { name }).tap();
}

/** Ticks or unticks the first `taskCount` tasks of Today. */
export async function toggleTasks(page: Page, taskCount: number) {
  for (let index = 0; index < taskCount; index += 1) await page.getByRole('checkbox').nth(index).tap();
}

export function getBoardButton(page: Page) {
  return page.getByRole('button', { name: /^Choose a board/ });
}

export async function chooseBoard(page: Page, name: string) {
  await getBoardButton(page).tap();
  await page.getByRole('button', { name: new RegExp(`^${name}`) }).tap();
}

export async function openWardrobe(page: Page) {
  await openTab(page, 'Adventure');
  await page.getByRole('button', { name: 'Wardrobe' }).tap();
}

export async function selectItem(page: Page, tabName: string, itemName: string) {
  await page.getByRole('tab', { name: tabName }).tap();
  await page.getByRole('radio', { name: `${itemName},` }).tap();
}

export async function buyItem(page: Page, tabName: string, itemName: string) {
  await selectItem(page, tabName, itemName);
  await page.getByRole('button', { name: `Get ${itemName}` }).tap();
  await expect(page.getByText(`${itemName} added to your wardrobe`)).toBeVisible();
}

/** Earns 31 coins, spends 30 and unticks two tasks. Ends on Today. */
export async function openAppWithNegativeBalance(page: Page) {
  await openAppAfterCompletions(page, 4);
  await toggleTasks(page, 2);
  await openWardrobe(page);
  await buyItem(page, 'Hats', 'Beanie');
  await page.getByRole('button', { name: 'Back' }).tap();
  await openTab(page, 'Today');
  await toggleTasks(page, 2);
}
