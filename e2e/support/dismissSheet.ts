import type { Page } from '@playwright/test';

/** Taps the top of the backdrop, because a sheet can cover its centre. */
export function dismissSheet(page: Page) {
  return page.getByRole('button', { name: 'Dismiss' }).tap({ position: { x: 100, y: 10 } });
}
