import type { Page } from '@playwright/test';
import {
  chooseBoard,
  getBoardButton,
  openAppAfterCompletions,
  openAppWithNegativeBalance,
  openTab,
  toggleTasks,
} from '../support/adventure';
import { type AppSettings, changeSettings, openAppWithReadFault } from '../support/app';
import { defineScreenState } from '../support/defineScreenState';
import { expect } from '../support/test';

const FREE_BOARD_STATES = [
  { name: 'start', completionCount: 0 },
  { name: 'first checkpoint', completionCount: 6 },
  { name: 'Fern Meadow', completionCount: 19 },
  { name: 'Seaglass Coast', completionCount: 52 },
  { name: 'Amber Woods', completionCount: 160 },
  { name: 'later lap', completionCount: 1250 },
];

const CELEBRATION_STATES = [
  { name: 'checkpoint', completionCount: 5, title: 'Checkpoint reached!' },
  { name: 'level', completionCount: 9, title: 'You reached level 1!' },
  { name: 'finished board', completionCount: 92, title: 'Seaglass Coast finished!' },
  { name: 'finished board and level', completionCount: 839, title: 'Amber Woods finished!' },
];

async function openAdventure(page: Page, completionCount: number, settings: AppSettings = {}) {
  await openAppAfterCompletions(page, completionCount, settings);
  await openTab(page, 'Adventure');
  await expect(page.getByText('to move on')).toBeVisible();
}

async function openFrozenBoard(page: Page) {
  await openAdventure(page, 0, { billing: 'active' });
  await chooseBoard(page, 'Saffron Dunes');
  await openTab(page, 'Today');
  await toggleTasks(page, 3);
  await openTab(page, 'Adventure');
  await expect(getBoardButton(page)).toContainText('Step 1 of 29');
  await expect(page.getByRole('button', { name: 'Undo' })).toBeHidden();
  await changeSettings(page, { billing: 'expired' });
  await expect(page.getByText('This board is paused')).toBeVisible();
}

/** Ignores timers of 3 seconds or more, so that a celebration stays visible while it is checked. */
async function disableLongTimers(page: Page) {
  await page.evaluate(() => {
    const startTimer = window.setTimeout.bind(window);
    Object.assign(window, {
      setTimeout: (handler: () => void, delayMs = 0) => (delayMs < 3000 ? startTimer(handler, delayMs) : 0),
    });
  });
}

for (const { name, completionCount } of FREE_BOARD_STATES) {
  defineScreenState(name, (page) => openAdventure(page, completionCount));
}

for (const name of ['Saffron Dunes', 'Frostpine Peaks', 'Starfall Ridge']) {
  defineScreenState(name, async (page) => {
    await openAdventure(page, 19, { billing: 'active' });
    await chooseBoard(page, name);
    await expect(getBoardButton(page)).toContainText(name);
  });
}

for (const { name, completionCount, title } of CELEBRATION_STATES) {
  defineScreenState(`celebration of a ${name}`, async (page) => {
    await openAppAfterCompletions(page, completionCount);
    await disableLongTimers(page);
    await toggleTasks(page, 1);
    await expect(page.getByText(title)).toBeVisible();
  });
}

defineScreenState('board picker', async (page) => {
  await openAdventure(page, 40);
  await getBoardButton(page).tap();
  await expect(page.getByText('Finish Seaglass Coast to unlock')).toBeVisible();
});

defineScreenState('rewards sheet', async (page) => {
  await openAdventure(page, 0);
  await page.getByRole('button', { name: 'How rewards work' }).tap();
  await expect(page.getByText('XP and levels')).toBeVisible();
});

defineScreenState('frozen board', openFrozenBoard);

defineScreenState('board picker with a frozen board', async (page) => {
  await openFrozenBoard(page);
  await getBoardButton(page).tap();
  await expect(page.getByText('Paused at step 1')).toBeVisible();
});

defineScreenState('negative balance', async (page) => {
  await openAppWithNegativeBalance(page);
  await openTab(page, 'Adventure');
  await expect(page.getByRole('img', { name: 'Balance: -1' })).toBeVisible();
});

defineScreenState('loading', async (page) => {
  await openAppWithReadFault(page, 'reads-hang');
  await openTab(page, 'Adventure');
  await expect(page.getByRole('heading', { name: 'Adventure' })).toBeVisible();
});

defineScreenState('error', async (page) => {
  await openAppWithReadFault(page, 'reads-fail');
  await openTab(page, 'Adventure');
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
});
