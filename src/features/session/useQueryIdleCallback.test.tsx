import { act, renderHook } from '@testing-library/react-native';
import type { PropsWithChildren } from 'react';
import { createTestContext } from '../../../tests/helpers/createTestContext';
import { advanceTimers } from '../../../tests/helpers/renderApp';
import { addTestTask, listStoredTasks } from '../../../tests/helpers/tasks';
import { SessionProvider } from './SessionProvider';
import { useQueryIdleCallback } from './useQueryIdleCallback';
import { useServiceQuery } from './useServiceQuery';

const IDLE_DURATION_MS = 300;

/** Renders the hook beside a query that stays pending until `finishRead`. */
async function renderWithPendingRead() {
  const context = await createTestContext();
  const callback = jest.fn();
  const resumeStatements = context.sqlConnection.pauseStatements();
  const { unmount } = await renderHook(
    () => {
      useQueryIdleCallback(callback, IDLE_DURATION_MS);
      useServiceQuery(['tasks'], listStoredTasks);
    },
    {
      wrapper: ({ children }: PropsWithChildren) => (
        <SessionProvider context={context}>{children}</SessionProvider>
      ),
    },
  );

  async function finishRead() {
    resumeStatements();
    await advanceTimers(0);
  }

  return { context, callback, finishRead, unmount };
}

it('does not call back while a read is pending', async () => {
  const { callback } = await renderWithPendingRead();

  await advanceTimers(2 * IDLE_DURATION_MS);

  expect(callback).not.toHaveBeenCalled();
});

it('calls back when the idle duration has passed since the last read', async () => {
  const { callback, finishRead } = await renderWithPendingRead();
  await finishRead();

  await advanceTimers(IDLE_DURATION_MS - 1);
  expect(callback).not.toHaveBeenCalled();
  await advanceTimers(1);

  expect(callback).toHaveBeenCalledTimes(1);
});

it('does not call back again after a later read', async () => {
  const { context, callback, finishRead } = await renderWithPendingRead();
  await finishRead();
  await advanceTimers(IDLE_DURATION_MS);

  await act(() => addTestTask(context));
  await advanceTimers(2 * IDLE_DURATION_MS);

  expect(callback).toHaveBeenCalledTimes(1);
});

it('does not call back after unmounting', async () => {
  const { callback, finishRead, unmount } = await renderWithPendingRead();
  await finishRead();

  await unmount();
  await advanceTimers(IDLE_DURATION_MS);

  expect(callback).not.toHaveBeenCalled();
});
