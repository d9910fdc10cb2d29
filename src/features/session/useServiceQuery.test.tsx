import { NavigationContext } from '@react-navigation/native';
import { act, renderHook } from '@testing-library/react-native';
import type { ContextType, PropsWithChildren } from 'react';
import { createTestContext } from '../../../tests/helpers/createTestContext';
import { advanceTimers, waitForIdle } from '../../../tests/helpers/renderApp';
import { addTestTask, listStoredTasks } from '../../../tests/helpers/tasks';
import type { ServiceContext } from '../../services/ServiceContext';
import { SessionProvider } from './SessionProvider';
import { useServiceQuery } from './useServiceQuery';

const READ_DELAY_MS = 1000;

async function countTasksWithDelay(context: ServiceContext) {
  const tasks = await listStoredTasks(context);
  await new Promise((resolve) => setTimeout(resolve, READ_DELAY_MS));
  return tasks.length;
}

/** Renders a query whose first read has counted no tasks and has not resolved yet. */
async function renderPendingQuery() {
  const context = await createTestContext();
  const navigation = { isFocused: jest.fn(() => true), addListener: () => jest.fn() };
  const { result, rerender } = await renderHook(
    () => useServiceQuery(['taskCount'], countTasksWithDelay).data,
    {
      wrapper: ({ children }: PropsWithChildren) => (
        <NavigationContext value={navigation as unknown as ContextType<typeof NavigationContext>}>
          <SessionProvider context={context}>{children}</SessionProvider>
        </NavigationContext>
      ),
    },
  );
  await waitForIdle();

  async function setIsFocused(isFocused: boolean) {
    navigation.isFocused.mockReturnValue(isFocused);
    await rerender(undefined);
  }

  return { context, result, setIsFocused };
}

async function finishReads() {
  await advanceTimers(READ_DELAY_MS);
  await waitForIdle();
}

it('reads again after a commit during the first read', async () => {
  const { context, result } = await renderPendingQuery();

  await act(() => addTestTask(context));
  await finishReads();

  expect(result.current).toBe(1);
});

it('reads again on focus after a commit during the read of a hidden screen', async () => {
  const { context, result, setIsFocused } = await renderPendingQuery();
  await setIsFocused(false);
  await act(() => addTestTask(context));
  await finishReads();

  await setIsFocused(true);
  await finishReads();

  expect(result.current).toBe(1);
});
