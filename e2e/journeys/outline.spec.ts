import type { Page } from '@playwright/test';
import { changeSettings } from '../support/app';
import { getOutlineList, getOutlineRow, openWorkOutline } from '../support/areas';
import { dragElement, longPressElement, startTouch, swipeElement } from '../support/gestures';
import { expect, test } from '../support/test';
import { waitForStableDom } from '../support/waitForStableDom';

const ROW_HEIGHT = 57;
const INDENT_DISTANCE = 30;
/** Gives Work 75 open root tasks, of which this is the first. */
const LONG_OUTLINE = { taskCount: 300 };
const FIRST_LONG_OUTLINE_TITLE = 'Plan garden bed 300';

/** Returns the titles of the mounted rows from top to bottom, each after one dash for each level of depth. */
function listRows(page: Page) {
  return getOutlineList(page)
    .getByRole('checkbox')
    .evaluateAll((checkboxes) => {
      const indentWidth = 24;
      return checkboxes
        .map((checkbox) => ({ title: checkbox.ariaLabel, box: checkbox.getBoundingClientRect() }))
        .sort((first, second) => first.box.y - second.box.y)
        .map(({ title, box }) => `${'-'.repeat(Math.floor(box.x / indentWidth))}${title}`);
    });
}

async function expectAdjacentRows(page: Page, expectedRows: string[]) {
  await expect(page.getByTestId('drop-indicator')).toBeHidden();
  await expect
    .poll(async () => `\n${(await listRows(page)).join('\n')}\n`)
    .toContain(`\n${expectedRows.join('\n')}\n`);
}

function getScrollOffset(page: Page) {
  return getOutlineList(page).evaluate((list) => list.scrollTop);
}

test('dragging a row up reorders it with its subtree', async ({ page }) => {
  await openWorkOutline(page);

  await dragElement(getOutlineRow(page, 'Hire a designer'), { y: -ROW_HEIGHT });

  await expectAdjacentRows(page, [
    'Hire a designer',
    '-Post the role',
    '-Review portfolios',
    'Send the quarterly budget',
  ]);
});

test('dragging an expanded parent down moves it past the next row', async ({ page }) => {
  await openWorkOutline(page);

  await dragElement(getOutlineRow(page, 'Spring launch'), { y: ROW_HEIGHT });

  await expectAdjacentRows(page, ['Send the quarterly budget', 'Spring launch', '-Website copy']);
});

test('dragging a row right indents it', async ({ page }) => {
  await openWorkOutline(page);

  await dragElement(getOutlineRow(page, 'Brief the photographer'), { x: INDENT_DISTANCE });

  await expectAdjacentRows(page, ['-Draft launch email', '--Brief the photographer']);
});

test('dragging a row left outdents it', async ({ page }) => {
  await openWorkOutline(page);

  await dragElement(getOutlineRow(page, 'Brief the photographer'), { x: -INDENT_DISTANCE });

  await expectAdjacentRows(page, ['-Draft launch email', 'Brief the photographer']);
});

test('Undo reverses a drag', async ({ page }) => {
  await openWorkOutline(page);
  await dragElement(getOutlineRow(page, 'Brief the photographer'), { y: -ROW_HEIGHT });
  await expectAdjacentRows(page, ['-Brief the photographer', '-Draft launch email']);

  await page.getByRole('button', { name: 'Undo' }).tap();

  await expectAdjacentRows(page, ['-Draft launch email', '-Brief the photographer']);
});

test('a row dropped into a collapsed parent stays visible', async ({ page }) => {
  await openWorkOutline(page);
  await page.getByRole('button', { name: /^Subtasks of Spring launch/ }).tap();
  await expectAdjacentRows(page, ['Spring launch', 'Send the quarterly budget']);

  await dragElement(getOutlineRow(page, 'Send the quarterly budget'), { x: INDENT_DISTANCE });

  await expectAdjacentRows(page, ['Spring launch', '-Send the quarterly budget', '-Website copy']);
});

test('a drop that needs a fifth level is refused with a message', async ({ page }) => {
  await openWorkOutline(page);

  await dragElement(getOutlineRow(page, 'Hire a designer'), { x: 3 * INDENT_DISTANCE, y: -3 * ROW_HEIGHT });

  await expect(page.getByText('An outline can be 4 levels deep at most.')).toBeVisible();
  await expectAdjacentRows(page, ['Send the quarterly budget', 'Hire a designer']);
});

test('a drop that cannot be saved restores the order', async ({ page }) => {
  await openWorkOutline(page);
  await changeSettings(page, { storage: 'writes-fail' });

  await dragElement(getOutlineRow(page, 'Brief the photographer'), { y: -ROW_HEIGHT });

  await expect(page.getByText(/could not be saved/)).toBeVisible();
  await expectAdjacentRows(page, ['-Draft launch email', '-Brief the photographer']);
});

test('a displaced row keeps its position on every frame of the drop', async ({ page }) => {
  await openWorkOutline(page);
  const touch = await startTouch(getOutlineRow(page, 'Brief the photographer'));
  await touch.waitForLongPress();
  await touch.moveBy({ y: -ROW_HEIGHT });
  await waitForStableDom(page);
  const recordedTops = await getOutlineRow(page, 'Draft launch email').evaluateHandle((row) => {
    const tops = new Set<number>();
    requestAnimationFrame(function recordTop() {
      tops.add(Math.round(row.getBoundingClientRect().top));
      requestAnimationFrame(recordTop);
    });
    return tops;
  });

  await touch.release();

  await expectAdjacentRows(page, ['-Brief the photographer', '-Draft launch email']);
  expect(await recordedTops.evaluate((tops) => [...tops])).toHaveLength(1);
});

test('releasing a row in place opens its menu instead of the task', async ({ page }) => {
  await openWorkOutline(page);

  await longPressElement(getOutlineRow(page, 'Brief the photographer'));
  await page.getByRole('button', { name: 'Move up' }).tap();

  await expectAdjacentRows(page, ['-Brief the photographer', '-Draft launch email']);
});

test('holding a row at the bottom edge scrolls the list and drops it at the end', async ({ page }) => {
  await openWorkOutline(page, LONG_OUTLINE);
  const touch = await startTouch(getOutlineRow(page, FIRST_LONG_OUTLINE_TITLE));
  await touch.waitForLongPress();

  await touch.moveBy({ y: 620 });
  await expect(page.getByText(/^Hold a task/)).toBeInViewport({ timeout: 90_000 });
  await waitForStableDom(page);
  await touch.release();

  await expectAdjacentRows(page, ['Sort out slide deck 4', FIRST_LONG_OUTLINE_TITLE]);
});

test('a swipe without a long-press scrolls the list', async ({ page }) => {
  await openWorkOutline(page, LONG_OUTLINE);

  await swipeElement(getOutlineList(page), { y: -300 });

  await expect.poll(() => getScrollOffset(page)).toBeGreaterThan(200);
});
