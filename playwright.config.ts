import { defineConfig } from '@playwright/test';
import {
  BROWSER_CONTEXT_OPTIONS,
  getLaunchOptions,
  SMALL_PHONE_VIEWPORT,
} from './e2e/support/browserOptions';

const EXPORT_SERVER_PORT = 8090;
const EXPORT_TIMEOUT_MS = 10 * 60_000;

const runningServerUrl = process.env.E2E_BASE_URL;

// Workers inherit the variable, so each run has one output directory that no concurrent run clears.
process.env.E2E_RUN_ID ??= String(process.pid);

export default defineConfig({
  outputDir: runningServerUrl ? `test-results/run-${process.env.E2E_RUN_ID}` : 'test-results/export',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  // Gestures and toasts run on real time, which a stalled machine can overrun. A retried test is reported as flaky.
  retries: process.env.CI ? 2 : 0,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    ...BROWSER_CONTEXT_OPTIONS,
    baseURL: runningServerUrl ?? `http://localhost:${EXPORT_SERVER_PORT}`,
    launchOptions: getLaunchOptions(),
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'journeys', testDir: 'e2e/journeys' },
    { name: 'accessibility', testDir: 'e2e/screens' },
    { name: 'screenshots', testDir: 'e2e/screens' },
    { name: 'screenshots-small', testDir: 'e2e/screens', use: { viewport: SMALL_PHONE_VIEWPORT } },
  ],
  webServer: runningServerUrl
    ? undefined
    : {
        command: `npm run preview -- --port ${EXPORT_SERVER_PORT}`,
        port: EXPORT_SERVER_PORT,
        timeout: EXPORT_TIMEOUT_MS,
        env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      },
});
