import { format } from 'node:util';

const GUARDED_METHODS = ['error', 'warn'] as const;
const messages: string[] = [];

// Calls are collected instead of thrown, because React and promise chains would swallow the exception.
beforeEach(() => {
  for (const method of GUARDED_METHODS) {
    jest.spyOn(console, method).mockImplementation((...values: unknown[]) => {
      messages.push(`console.${method}: ${format(...values)}`);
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
