import type { Page } from '@playwright/test';

const DURATIONS = { idleMs: 250, timeoutMs: 2000 };

/** Resolves once the DOM is unchanged for `idleMs`, or after `timeoutMs` when an animation loops. */
export async function waitForStableDom(page: Page): Promise<void> {
  await page.evaluate(async ({ idleMs, timeoutMs }) => {
    await document.fonts.ready;
    await new Promise(requestAnimationFrame);

    const startTime = performance.now();
    let lastMutationTime = startTime;
    const observer = new MutationObserver(() => {
      lastMutationTime = performance.now();
    });
    observer.observe(document.body, {
      subtree: true,
      childList: true,
      attributes: true,
      characterData: true,
    });
    while (performance.now() - lastMutationTime < idleMs && performance.now() - startTime < timeoutMs) {
      await new Promise(requestAnimationFrame);
    }
    observer.disconnect();
  }, DURATIONS);
}
