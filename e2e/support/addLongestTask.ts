import type { Page } from '@playwright/test';
import { dismissSheet } from './dismissSheet';
import { expect } from './test';

const LONGEST_TITLE = 'Compare each price with the signed paper contract '.repeat(4);

/** Adds a task for today from a tab, with the longest title and every detail. */
export async function addLongestTask(page: Page) {
  await page.getByRole('button', { name: 'Add', exact: true }).tap();
  await page
    .getByLabel('Task title')
    .fill(`${LONGEST_TITLE}every weekday 10am !high remind me 15 min before`);
  await page.keyboard.press('Enter');
  await dismissSheet(page);
  await expect(page.getByRole('checkbox', { name: /^Compare each price/ })).toBeVisible();
}
