import type { Page } from '@playwright/test';
import { type AppSettings, openApp } from './app';
import { expect } from './test';

export const LONGEST_AREA_NAME = 'Neighbourhood garden committee';

export function getAreaCard(page: Page, areaName: string) {
  return page.getByRole('button', { name: new RegExp(`^${areaName}, \\d+ open`) });
}

export async function openAreas(page: Page, settings: AppSettings = {}) {
  await openApp(page, { sample: 1, notificationPermission: 'granted', ...settings });
  await page.getByRole('tab', { name: 'Areas' }).tap();
  await expect(getAreaCard(page, 'Work')).toBeVisible();
}

/** Waits for the sheet to open, because filling an offscreen input would scroll its container. */
export async function enterAreaName(page: Page, name: string) {
  const nameInput = page.getByRole('textbox', { name: 'Name' });
  await expect(nameInput).toBeInViewport();
  await nameInput.tap();
  await nameInput.fill(name);
}

export function getOutlineList(page: Page) {
  return page.getByTestId('outline-list');
}

export function getOutlineRow(page: Page, title: string) {
  return getOutlineList(page).getByRole('button', { name: new RegExp(`^${title}(,|$)`) });
}

export async function openWorkOutline(page: Page, settings: AppSettings = {}) {
  await openAreas(page, settings);
  await getAreaCard(page, 'Work').tap();
  await expect(getOutlineList(page).getByRole('checkbox').first()).toBeVisible();
}
