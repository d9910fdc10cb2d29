import type { Page } from '@playwright/test';
import { addLongestTask } from '../support/addLongestTask';
import { changeSettings, openApp } from '../support/app';
import {
  enterAreaName,
  getAreaCard,
  getOutlineRow,
  LONGEST_AREA_NAME,
  openAreas,
  openWorkOutline,
} from '../support/areas';
import { defineScreenState } from '../support/defineScreenState';
import { longPressElement, startTouch } from '../support/gestures';
import { finishOnboarding } from '../support/onboarding';
import { expect } from '../support/test';

/** Centres the row, because the tab bar covers it on a small screen. */
async function openAtRow(page: Page, title: string) {
  await openWorkOutline(page);
  const row = getOutlineRow(page, title);
  await row.evaluate((element) => element.scrollIntoView({ block: 'center' }));
  return row;
}

async function startDrag(page: Page, title: string, offset: { x: number; y: number }) {
  const touch = await startTouch(await openAtRow(page, title));
  await touch.waitForLongPress();
  await touch.moveBy(offset);
  await expect(page.getByTestId('drop-indicator')).toBeVisible();
}

async function openTaskMenu(page: Page) {
  await longPressElement(await openAtRow(page, 'Send the quarterly budget'));
  await expect(page.getByRole('button', { name: 'Add a subtask' })).toBeVisible();
}

async function openOutlineWithStorage(page: Page, storage: 'reads-fail' | 'reads-hang') {
  await openAreas(page);
  await changeSettings(page, { storage });
  await getAreaCard(page, 'Work').tap();
}

defineScreenState('filled', (page) => openWorkOutline(page));

defineScreenState('collapsed parent and completed tasks', async (page) => {
  await openWorkOutline(page);
  await page.getByRole('button', { name: /^Subtasks of Spring launch/ }).tap();
  await page.getByRole('button', { name: /^Completed/ }).tap();
  await expect(getOutlineRow(page, 'Review invoice 1')).toBeVisible();
});

defineScreenState('dragging', (page) => startDrag(page, 'Hire a designer', { x: 30, y: -165 }));

defineScreenState('dragging too deep', (page) => startDrag(page, 'Hire a designer', { x: 80, y: -165 }));

defineScreenState('task menu', openTaskMenu);

defineScreenState('moving to another area', async (page) => {
  await openTaskMenu(page);
  await page.getByRole('button', { name: 'Move to another area' }).tap();
  await expect(page.getByRole('radio', { name: 'Fitness' })).toBeVisible();
});

defineScreenState('empty with the longest name', async (page) => {
  await openApp(page);
  await finishOnboarding(page);
  await page.getByRole('tab', { name: 'Areas' }).tap();
  await getAreaCard(page, 'Work').tap();
  await page.getByRole('button', { name: 'Area options' }).tap();
  await page.getByRole('button', { name: /^Edit area/ }).tap();
  await enterAreaName(page, LONGEST_AREA_NAME);
  await page.getByRole('button', { name: 'Save' }).tap();
  await expect(page.getByRole('heading', { name: LONGEST_AREA_NAME })).toBeVisible();
});

defineScreenState('all done', async (page) => {
  await openWorkOutline(page, { taskCount: 1 });
  await page.getByRole('checkbox').tap();
  await expect(page.getByText('All done here')).toBeVisible();
});

defineScreenState('longest text', async (page) => {
  await openWorkOutline(page, { taskCount: 1 });
  await addLongestTask(page);
});

defineScreenState('loading', async (page) => {
  await openOutlineWithStorage(page, 'reads-hang');
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
});

defineScreenState('error', async (page) => {
  await openOutlineWithStorage(page, 'reads-fail');
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
});
