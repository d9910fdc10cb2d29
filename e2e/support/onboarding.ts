import type { Page } from '@playwright/test';

export async function finishOnboarding(page: Page) {
  for (const name of ['Get started', 'Continue', 'Not now']) await page.getByRole('button', { name }).tap();
}
