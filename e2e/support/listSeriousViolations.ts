import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { waitForStableDom } from './waitForStableDom';

const MAX_RETRY_COUNT = 3;

/**
 * Runs axe, which needs a page that holds still. When an element appears or disappears meanwhile, as a
 * toast does at its timeout, the result is discarded and axe runs again.
 */
export async function listSeriousViolations(page: Page, retryCount = 0): Promise<string[]> {
  const observation = await page.evaluateHandle(() => {
    const state = { hasMutated: false };
    new MutationObserver(() => (state.hasMutated = true)).observe(document.body, {
      subtree: true,
      childList: true,
    });
    return state;
  });
  const analysis = new AxeBuilder({ page }).options({ resultTypes: ['violations'] }).analyze();
  await Promise.allSettled([analysis]);

  if (retryCount < MAX_RETRY_COUNT && (await observation.evaluate((state) => state.hasMutated))) {
    await waitForStableDom(page);
    return listSeriousViolations(page, retryCount + 1);
  }
  return (await analysis).violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}\n${node.failureSummary}`));
}
