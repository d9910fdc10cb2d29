import type { Page } from '@playwright/test';
import {
  buyItem,
  openAppAfterCompletions,
  openAppWithNegativeBalance,
  openTab,
  openWardrobe,
  selectItem,
} from '../support/adventure';
import { type AppSettings, changeSettings } from '../support/app';
import { defineScreenState } from '../support/defineScreenState';
import { expect } from '../support/test';

const SELECTION_STATES = [
  { name: 'affordable hat', tabName: 'Hats', itemName: 'Beanie', expectedText: 'Get Beanie for' },
  { name: 'unaffordable scarf', tabName: 'Scarves', itemName: 'Bow tie', expectedText: '61 more coins' },
  { name: 'premium glasses', tabName: 'Glasses', itemName: 'Superstar', expectedText: 'Unlock with Pro' },
  { name: 'avatar', tabName: 'Avatars', itemName: 'Rabbit', expectedText: 'Get Rabbit for' },
  { name: 'theme', tabName: 'Themes', itemName: 'Golden hour', expectedText: 'Get Golden hour for' },
  { name: 'premium theme', tabName: 'Themes', itemName: 'Aurora', expectedText: 'Unlock with Pro' },
];

async function openWardrobeWithStorage(page: Page, storage: AppSettings['storage']) {
  await openAppAfterCompletions(page, 0);
  await openTab(page, 'Adventure');
  await expect(page.getByText('to move on')).toBeVisible();
  await changeSettings(page, { storage });
  await page.getByRole('button', { name: 'Wardrobe' }).tap();
}

defineScreenState('no coins', async (page) => {
  await openAppAfterCompletions(page, 0);
  await openWardrobe(page);
  await expect(page.getByText('Tap anything to try it on.')).toBeVisible();
});

for (const { name, tabName, itemName, expectedText } of SELECTION_STATES) {
  defineScreenState(name, async (page) => {
    await openAppAfterCompletions(page, 19);
    await openWardrobe(page);
    await selectItem(page, tabName, itemName);
    await expect(page.getByText(expectedText)).toBeVisible();
  });
}

defineScreenState('equipped item', async (page) => {
  await openAppAfterCompletions(page, 19);
  await openWardrobe(page);
  await buyItem(page, 'Hats', 'Ranger');
  await selectItem(page, 'Hats', 'Ranger');
  await expect(page.getByRole('button', { name: 'Take off hat' })).toBeVisible();
});

defineScreenState('owned item after a lapse', async (page) => {
  await openAppAfterCompletions(page, 600, { billing: 'active' });
  await openWardrobe(page);
  await buyItem(page, 'Avatars', 'Owl');
  await changeSettings(page, { billing: 'expired' });
  await expect(page.getByRole('radio', { name: 'Fox, In use' })).toBeChecked();
  await selectItem(page, 'Avatars', 'Owl');
  await expect(page.getByRole('button', { name: 'Renew Pro' })).toBeVisible();
});

defineScreenState('negative balance', async (page) => {
  await openAppWithNegativeBalance(page);
  await openWardrobe(page);
  await expect(page.getByRole('radio', { name: 'Beanie, Wearing' })).toBeVisible();
});

defineScreenState('loading', async (page) => {
  await openWardrobeWithStorage(page, 'reads-hang');
  await expect(page.getByRole('heading', { name: 'Wardrobe' })).toBeVisible();
});

defineScreenState('error', async (page) => {
  await openWardrobeWithStorage(page, 'reads-fail');
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
});
