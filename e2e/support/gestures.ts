import type { Locator } from '@playwright/test';

const MOVE_STEP_COUNT = 12;
const FRAME_DURATION_MS = 16;
const LONG_PRESS_DURATION_MS = 700;

/** CSS pixels; positive is right and down. */
interface Offset {
  x?: number;
  y?: number;
}

interface ActiveTouch {
  moveBy(offset: Offset): Promise<void>;
  waitForLongPress(): Promise<void>;
  release(): Promise<void>;
}

/** Touches the centre of `target` through the DevTools protocol, since Playwright's touchscreen only taps. */
export async function startTouch(target: Locator): Promise<ActiveTouch> {
  await target.scrollIntoViewIfNeeded();
  const box = await target.boundingBox();
  if (!box) throw new Error(`target must be visible, received ${target}`);

  const page = target.page();
  const session = await page.context().newCDPSession(page);
  const point = { x: box.x + box.width / 2, y: box.y + box.height / 2 };
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [point] });

  return {
    async moveBy({ x = 0, y = 0 }) {
      for (let stepIndex = 0; stepIndex < MOVE_STEP_COUNT; stepIndex += 1) {
        point.x += x / MOVE_STEP_COUNT;
        point.y += y / MOVE_STEP_COUNT;
        await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [point] });
        await page.waitForTimeout(FRAME_DURATION_MS);
      }
    },
    waitForLongPress: () => page.waitForTimeout(LONG_PRESS_DURATION_MS),
    async release() {
      await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
      await session.detach();
    },
  };
}

export async function swipeElement(target: Locator, offset: Offset): Promise<void> {
  const touch = await startTouch(target);
  await touch.moveBy(offset);
  await touch.release();
}

export async function longPressElement(target: Locator): Promise<void> {
  const touch = await startTouch(target);
  await touch.waitForLongPress();
  await touch.release();
}

/** Long-presses `target`, then moves it by `offset`. */
export async function dragElement(target: Locator, offset: Offset): Promise<void> {
  const touch = await startTouch(target);
  await touch.waitForLongPress();
  await touch.moveBy(offset);
  await touch.release();
}
