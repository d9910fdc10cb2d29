import { act, renderHook } from '@testing-library/react-native';
import type { PropsWithChildren } from 'react';
import { createTestContext } from '../../../tests/helpers/createTestContext';
import { OverlayWrapper } from '../../../tests/helpers/OverlayWrapper';
import { waitForIdle } from '../../../tests/helpers/renderApp';
import { addTestTask, listStoredTasks } from '../../../tests/helpers/tasks';
import { useOverlayState } from '../../ui/overlays/overlayStore';
import { SessionProvider } from './SessionProvider';
import { useUndoToast } from './useUndoToast';

it('does not undo a write that committed before the toast had closed', async () => {
  const context = await createTestContext();
  const { result } = await renderHook(
    () => ({ showUndoToast: useUndoToast(), toast: useOverlayState((state) => state.toast) }),
    {
      wrapper: ({ children }: PropsWithChildren) => (
        <SessionProvider context={context}>
          <OverlayWrapper>{children}</OverlayWrapper>
        </SessionProvider>
      ),
    },
  );
  await act(() => addTestTask(context));
  await act(() => result.current.showUndoToast('Task added'));
  const { toast } = result.current;
  await act(() => addTestTask(context));

  await act(() => toast?.action?.onPress());
  await waitForIdle();

  expect(await listStoredTasks(context)).toHaveLength(2);
});
