import path from 'node:path';
import type { Page } from '@playwright/test';
import { listSeriousViolations } from './listSeriousViolations';
import { expect, test } from './test';
import { waitForStableDom } from './waitForStableDom';

const SCREENSHOT_DIRECTORY = path.join(__dirname, '..', '..', 'screenshots');
const COLOUR_SCHEMES = ['light', 'dark'] as const;

async function setColourScheme(page: Page, colorScheme: 'light' | 'dark'): Promise<void> {
  await page.emulateMedia({ colorScheme });
  await waitForStableDom(page);
}

async function checkAccessibility(page: Page): Promise<void> {
  for (const scheme of COLOUR_SCHEMES) {
    await setColourScheme(page, scheme);
    expect.soft(await listSeriousViolations(page), `axe violations in the ${scheme} scheme`).toEqual([]);
  }
}

async function saveScreenshots(page: Page, pathPrefix: string): Promise<void> {
  for (const scheme of COLOUR_SCHEMES) {
    await setColourScheme(page, scheme);
    await page.screenshot({ path: `${pathPrefix}.${scheme}.${page.viewportSize()?.width}.png` });
  }
}

/**
 * Declares one state of a screen. The `accessibility` project checks it with axe, and the `screenshots`
 * projects save it. `reachState` opens the app and ends by asserting that the state is visible.
 */
export function defineScreenState(name: string, reachState: (page: Page) => Promise<void>): void {
  test(name, async ({ page }, testInfo) => {
    await reachState(page);

    if (testInfo.project.name.startsWith('screenshots')) {
      const [specFileName = ''] = testInfo.titlePath;
      const featureName = path.basename(specFileName, '.spec.ts');
      const fileName = name.toLowerCase().replaceAll(/\W+/g, '-');
      await saveScreenshots(page, path.join(SCREENSHOT_DIRECTORY, featureName, fileName));
    } else {
      await checkAccessibility(page);
    }
  });
}
