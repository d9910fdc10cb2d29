import type { Page } from '@playwright/test';
import type { ChoiceSettingName, DevSettings } from '../../dev/settings/DevSettings';
import { waitForStableDom } from './waitForStableDom';

const LAUNCH_TIMEOUT_MS = 90_000;

/** The URL parameters of the dev entry, described in dev/README.md. */
export interface AppSettings extends Partial<Pick<DevSettings, ChoiceSettingName>> {
  /** A local time, such as `2027-05-11T09:00`. The clock keeps running from it. */
  now?: string;
  sample?: 1;
  taskCount?: number;
  overdueCount?: number;
}

const DEFAULT_SETTINGS: AppSettings = { now: '2027-05-11T09:00', panel: 'hidden' };

function toQuery(settings: AppSettings): string {
  return new URLSearchParams(Object.entries(settings)).toString();
}

/** Opens the app on Tuesday 11 May 2027 at 09:00. Without `sample`, the first call is a new installation. */
export async function openApp(page: Page, settings: AppSettings = {}): Promise<void> {
  await page.goto(`/?${toQuery({ ...DEFAULT_SETTINGS, ...settings })}`);
  await page.getByTestId('dev-overlays').waitFor({ state: 'attached', timeout: LAUNCH_TIMEOUT_MS });
}

/** Changes `settings` in the running app, which then receives a `foreground` event. */
export async function changeSettings(
  page: Page,
  settings: Omit<AppSettings, 'sample' | 'taskCount' | 'overdueCount'>,
): Promise<void> {
  await page.evaluate((query) => window.applyDevSettings(query), toQuery(settings));
}

/** Resolves once Quick Add and the hidden tabs have mounted, of which the board is the last. */
export async function waitForPreloading(page: Page): Promise<void> {
  await page.getByLabel('Task title').waitFor({ state: 'attached' });
  await page.getByTestId('board-map').locator('svg').first().waitFor({ state: 'attached' });
  await waitForStableDom(page);
}

/** Opens the sample plan and starts the `storage` fault as the tabs mount, before any of them can preload. */
export async function openAppWithReadFault(page: Page, storage: 'reads-fail' | 'reads-hang'): Promise<void> {
  await page.addInitScript((query) => {
    new MutationObserver((_, observer) => {
      if (!document.querySelector('[role="tablist"]')) return;
      observer.disconnect();
      window.applyDevSettings(query);
    }).observe(document, { subtree: true, childList: true });
  }, toQuery({ storage }));
  await openApp(page, { sample: 1 });
}
