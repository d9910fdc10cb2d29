import type { BrowserContextOptions, LaunchOptions } from '@playwright/test';
import which from 'which';

/** The headless shell comes first, because it loads no browser interface for each page. */
const CHROMIUM_COMMANDS = ['chromium-headless-shell', 'chromium', 'chromium-browser', 'google-chrome'];

const PHONE_VIEWPORT = { width: 390, height: 844 };
export const SMALL_PHONE_VIEWPORT = { width: 320, height: 568 };

export const BROWSER_CONTEXT_OPTIONS = {
  viewport: PHONE_VIEWPORT,
  hasTouch: true,
  locale: 'en-GB',
  timezoneId: 'Europe/London',
} satisfies BrowserContextOptions;

function findChromium(): string {
  const executablePath = CHROMIUM_COMMANDS.map((command) => which.sync(command, { nothrow: true })).find(
    Boolean,
  );
  if (!executablePath) {
    throw new Error(
      `None of ${CHROMIUM_COMMANDS.join(', ')} is on PATH. Install Chromium or set CHROMIUM_PATH.`,
    );
  }
  return executablePath;
}

export function getLaunchOptions(): LaunchOptions {
  return {
    executablePath: process.env.CHROMIUM_PATH ?? findChromium(),
    // Font hinting rounds each glyph's width, which a phone does not do.
    args: ['--disable-gpu', '--disable-quic', '--font-render-hinting=none'],
  };
}
