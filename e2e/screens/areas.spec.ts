import type { Page } from '@playwright/test';
import { openApp, openAppWithReadFault } from '../support/app';
import { enterAreaName, getAreaCard, LONGEST_AREA_NAME, openAreas } from '../support/areas';
import { defineScreenState } from '../support/defineScreenState';
import { longPressElement } from '../support/gestures';
import { finishOnboarding } from '../support/onboarding';
import { expect } from '../support/test';

async function openAreaMenu(page: Page) {
  await openAreas(page);
  await longPressElement(getAreaCard(page, 'Fitness'));
  await expect(page.getByRole('button', { name: /^Archive area/ })).toBeVisible();
}

async function archiveArea(page: Page) {
  await openAreaMenu(page);
  await page.getByRole('button', { name: /^Archive area/ }).tap();
  await expect(page.getByRole('button', { name: 'Archived, 1' })).toBeVisible();
}

async function openManagementSheet(page: Page, name: string) {
  await openAreas(page);
  await page.getByRole('button', { name: 'Manage areas' }).tap();
  await page.getByRole('button', { name }).tap();
  await expect(page.getByRole('heading', { name })).toBeVisible();
}

async function submitNewArea(page: Page, name: string) {
  await page.getByRole('button', { name: 'New area' }).tap();
  await enterAreaName(page, name);
  await page.getByRole('button', { name: 'Add area' }).tap();
}

async function openAreasWithStorage(page: Page, storage: 'reads-fail' | 'reads-hang') {
  await openAppWithReadFault(page, storage);
  await page.getByRole('tab', { name: 'Areas' }).tap();
}

defineScreenState('filled', (page) => openAreas(page));

defineScreenState('no tasks and the longest name', async (page) => {
  await openApp(page);
  await finishOnboarding(page);
  await page.getByRole('tab', { name: 'Areas' }).tap();
  await submitNewArea(page, LONGEST_AREA_NAME);
  await expect(getAreaCard(page, LONGEST_AREA_NAME)).toBeVisible();
});

defineScreenState('new area with a duplicate name', async (page) => {
  await openAreas(page);
  await submitNewArea(page, 'Work');
  await expect(page.getByText('You already have an area with this name.')).toBeVisible();
});

defineScreenState('area menu', openAreaMenu);

defineScreenState('edit area', async (page) => {
  await openAreaMenu(page);
  await page.getByRole('button', { name: /^Edit area/ }).tap();
  await expect(page.getByRole('textbox', { name: 'Name' })).toHaveValue('Fitness');
});

defineScreenState('discard dialog', async (page) => {
  await openAreas(page);
  await page.getByRole('button', { name: 'New area' }).tap();
  await enterAreaName(page, 'Garden');
  await page.getByRole('button', { name: 'Close', exact: true }).tap();
  await expect(page.getByText('Discard this area?')).toBeVisible();
});

defineScreenState('management menu', async (page) => {
  await openAreas(page);
  await page.getByRole('button', { name: 'Manage areas' }).tap();
  await expect(page.getByRole('button', { name: 'Reorder areas' })).toBeVisible();
});

defineScreenState('reorder', (page) => openManagementSheet(page, 'Reorder areas'));

defineScreenState('after archiving', archiveArea);

defineScreenState('archived list', async (page) => {
  await archiveArea(page);
  await page.getByRole('button', { name: 'Archived, 1' }).tap();
  await expect(page.getByRole('button', { name: 'Unarchive Fitness' })).toBeVisible();
});

defineScreenState('empty archived list', (page) => openManagementSheet(page, 'Archived areas'));

defineScreenState('loading', async (page) => {
  await openAreasWithStorage(page, 'reads-hang');
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
});

defineScreenState('error', async (page) => {
  await openAreasWithStorage(page, 'reads-fail');
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
});
