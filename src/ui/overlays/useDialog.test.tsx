import { act, renderHook, screen, userEvent } from '@testing-library/react-native';
import type { ReactNode } from 'react';
import { Text } from 'react-native';
import { OverlayProvider } from './OverlayProvider';
import { useDialog } from './useDialog';

const DIALOG = {
  title: 'Complete the subtasks too?',
  actions: [
    { label: 'Complete all', value: 'all' },
    { label: 'Only this task', value: 'single' },
  ],
};

function Wrapper({ children }: { children: ReactNode }) {
  return (
    <OverlayProvider>
      <Text>Today</Text>
      {children}
    </OverlayProvider>
  );
}

async function openDialog() {
  const onResult = jest.fn();
  const useObservedDialog = jest.fn(useDialog);
  const { result } = await renderHook(useObservedDialog, { wrapper: Wrapper });
  await act(() => void result.current.showDialog(DIALOG).then(onResult));
  return { controls: result.current, onResult, useObservedDialog };
}

it('resolves with the value of the chosen action', async () => {
  const { onResult } = await openDialog();

  await userEvent.press(screen.getByRole('button', { name: 'Only this task' }));

  expect(onResult).toHaveBeenCalledWith('single');
});

it('closes after an action is chosen', async () => {
  await openDialog();

  await userEvent.press(screen.getByRole('button', { name: 'Complete all' }));

  expect(screen.queryByText(DIALOG.title)).toBeNull();
});

it('resolves with null when dismissed', async () => {
  const { onResult } = await openDialog();

  await userEvent.press(screen.getByRole('button', { name: 'Dismiss' }));

  expect(onResult).toHaveBeenCalledWith(null);
});

it('resolves with null when another dialog replaces it', async () => {
  const { controls, onResult } = await openDialog();

  await act(() => void controls.showDialog(DIALOG));

  expect(onResult).toHaveBeenCalledWith(null);
});

it('hides the screen from screen readers while open', async () => {
  await openDialog();

  expect(screen.queryByText('Today')).toBeNull();
});

it('does not re-render the component that shows it', async () => {
  const { useObservedDialog } = await openDialog();

  expect(useObservedDialog).toHaveBeenCalledTimes(1);
});

it.each([
  ['Delete', true],
  ['Cancel', false],
  ['Dismiss', false],
])('resolves a confirmation after %s with %s', async (buttonName, expected) => {
  const onResult = jest.fn();
  const { result } = await renderHook(useDialog, { wrapper: Wrapper });
  await act(
    () =>
      void result.current.showConfirmation({ title: 'Delete it?', confirmLabel: 'Delete' }).then(onResult),
  );

  await userEvent.press(screen.getByRole('button', { name: buttonName }));

  expect(onResult).toHaveBeenCalledWith(expected);
});
