import { openApp } from '../support/app';
import { swipeElement } from '../support/gestures';
import { expect, test } from '../support/test';

test('swiping a row carries its task to tomorrow', async ({ page }) => {
  await openApp(page, { sample: 1 });

  await swipeElement(page.getByRole('button', { name: /^Proofread pricing page/ }), { x: -180 });

  await expect(page.getByText('Carried to tomorrow')).toBeVisible();
  await expect(page.getByRole('checkbox', { name: 'Proofread pricing page' })).toBeHidden();
});

test('swiping an overdue row carries its task to today once', async ({ page }) => {
  await openApp(page, { sample: 1 });

  await swipeElement(page.getByRole('button', { name: /^Draft launch email/ }), { x: -180 });

  await expect(page.getByRole('button', { name: /^Draft launch email, Carried 3×/ })).toBeVisible();
});

test('a tick is still there after a restart', async ({ page }) => {
  await openApp(page, { sample: 1 });
  const checkbox = page.getByRole('checkbox', { name: 'Proofread pricing page' });
  await checkbox.tap();
  await expect(page.getByText('Task completed')).toBeVisible();

  await page.reload();

  await expect(checkbox).toBeChecked();
});
