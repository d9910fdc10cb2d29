import { openApp } from '../support/app';
import { defineScreenState } from '../support/defineScreenState';
import { expect } from '../support/test';

defineScreenState('dev panel', async (page) => {
  await openApp(page, { panel: 'visible' });
  await page.getByRole('button', { name: 'Open dev panel' }).tap();
  await expect(page.getByRole('dialog', { name: 'Dev panel' })).toBeVisible();
});
