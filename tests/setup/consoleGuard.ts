import { format } from 'node:util';

const GUARDED_METHODS = ['error', 'warn'] as const;

/** bottom-sheet 5 passes dependency arrays to Reanimated hooks, which Reanimated 4.9 ignores with this warning. */
const BOTTOM_SHEET_WARNING = '[Reanimated] Dependencies should only be used on the web';

const messages: string[] = [];

// Calls are collected instead of thrown, because React and promise chains would swallow the exception.
beforeEach(() => {
  for (const method of GUARDED_METHODS) {
    jest.spyOn(console, method).mockImplementation((...values: unknown[]) => {
      const message = format(...values);
      if (!message.startsWith(BOTTOM_SHEET_WARNING)) {
        messages.push(`console.${method}: ${message}`);
      }
    });
  }
});

afterEach(() => {
  const unexpectedMessages = messages.splice(0);
  if (unexpectedMessages.length > 0) {
    throw new Error(
      `Expected no console errors or warnings, received:\n\n${unexpectedMessages.join('\n\n')}`,
    );
  }
});
