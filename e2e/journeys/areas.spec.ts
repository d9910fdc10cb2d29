import { enterAreaName, getAreaCard, openAreas, openWorkOutline } from '../support/areas';
import { expect, test } from '../support/test';

test('a new area is still there after a restart', async ({ page }) => {
  await openAreas(page);
  await page.getByRole('button', { name: 'New area' }).tap();
  await enterAreaName(page, 'Garden');
  await page.getByRole('button', { name: 'Add area' }).tap();
  await expect(getAreaCard(page, 'Garden')).toBeVisible();

  await page.reload();
  await page.getByRole('tab', { name: 'Areas' }).tap();

  await expect(getAreaCard(page, 'Garden')).toBeVisible();
});

test('archiving from an outline returns to Areas and can be undone', async ({ page }) => {
  await openWorkOutline(page);
  await page.getByRole('button', { name: 'Area options' }).tap();
  await page.getByRole('button', { name: /^Archive area/ }).tap();
  await expect(page.getByRole('button', { name: 'Archived, 1' })).toBeVisible();

  await page.getByRole('button', { name: 'Undo' }).tap();

  await expect(getAreaCard(page, 'Work')).toBeVisible();
});
