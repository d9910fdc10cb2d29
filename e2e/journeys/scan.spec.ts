import path from 'node:path';
import type { Page } from '@playwright/test';
import { getSamplePagePath, SAMPLE_PAGES, type SamplePageId } from '../../dev/sample-pages/samplePages';
import { openApp } from '../support/app';
import { finishOnboarding } from '../support/onboarding';
import { pickPhotoFile } from '../support/photoLibrary';
import { expect, test } from '../support/test';

const RECOGNITION_TIMEOUT_MS = 45_000;

async function scanSampleFile(page: Page, pageId: SamplePageId) {
  await page.getByRole('button', { name: 'Scan', exact: true }).tap();
  await page.getByRole('button', { name: 'Choose from photos' }).tap();
  await pickPhotoFile(page, path.join(__dirname, '../../dev/public', getSamplePagePath(pageId)));
  await page.getByRole('heading', { name: 'Review' }).waitFor({ timeout: RECOGNITION_TIMEOUT_MS });
}

function getTaskCheckbox(page: Page, title: string) {
  return page.getByRole('checkbox', { name: title, exact: true });
}

test.beforeEach(async ({ page }) => {
  await openApp(page);
  await finishOnboarding(page);
});

test('a new user imports a photo, ticks a task and finds everything after a restart', async ({ page }) => {
  await scanSampleFile(page, 'list');
  await page.getByRole('button', { name: 'Import 6 tasks' }).tap();
  await expect(page.getByText('6 tasks added to Work. 4 free imports left.')).toBeVisible();
  await getTaskCheckbox(page, 'Buy oat milk').tap();
  await expect(page.getByRole('button', { name: /^30 Momentum/ })).toBeVisible();

  await page.reload();

  await expect(getTaskCheckbox(page, 'Buy oat milk')).toBeChecked();
  for (const { text } of SAMPLE_PAGES.list.lines) await expect(getTaskCheckbox(page, text)).toBeVisible();
});

test('rescanning a page completes the newly ticked tasks and adds the new line', async ({ page }) => {
  await scanSampleFile(page, 'project');
  await page.getByRole('button', { name: 'Import 6 tasks' }).tap();

  await scanSampleFile(page, 'project-updated');
  await page.getByRole('button', { name: 'Import 1 task, complete 2' }).tap();

  await expect(page.getByText('1 task added to Work. 2 tasks completed. 3 free imports left.')).toBeVisible();
  await expect(getTaskCheckbox(page, 'Walking boots')).toBeChecked();
  await expect(getTaskCheckbox(page, 'Print the map')).toBeChecked();
});

test('the cursor follows a line through Split, Merge and the return key', async ({ page }) => {
  const getLineInput = (lineNumber: number) => page.getByRole('textbox', { name: `Line ${lineNumber}` });
  await scanSampleFile(page, 'list');

  await getLineInput(1).tap();
  await page.keyboard.press('End');
  for (let index = 0; index < 'milk'.length; index += 1) await page.keyboard.press('ArrowLeft');
  await page.getByRole('button', { name: 'Split at the cursor' }).tap();
  await expect(getLineInput(2)).toHaveValue('milk');
  await expect(getLineInput(2)).toBeFocused();

  await page.getByRole('button', { name: 'Merge with the line above' }).tap();
  await expect(getLineInput(1)).toHaveValue('Buy oat milk');
  await expect(getLineInput(1)).toBeFocused();

  await page.keyboard.press('End');
  await page.keyboard.press('Enter');
  await page.keyboard.type('Buy bread');
  await expect(getLineInput(2)).toHaveValue('Buy bread');
});
