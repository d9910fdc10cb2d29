import { act, renderHook, screen, userEvent } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { OverlayProvider } from './OverlayProvider';
import type { ToastOptions } from './overlayStore';
import { useToast } from './useToast';

async function showToast(options: ToastOptions) {
  const useObservedToast = jest.fn(useToast);
  const { result, rerender } = await renderHook(useObservedToast, { wrapper: OverlayProvider });
  const id = await act(() => result.current.showToast(options));
  return { id, result, rerender, useObservedToast };
}

afterEach(() => jest.useRealTimers());

it('announces the message to screen readers', async () => {
  await showToast({ message: 'Carried to tomorrow' });

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Carried to tomorrow');
});

it('shows only the latest toast', async () => {
  const { result } = await showToast({ message: 'Added' });

  await act(() => result.current.showToast({ message: 'Deleted' }));

  expect(screen.getByRole('alert')).toHaveTextContent('Deleted');
});

it('runs the action and hides when the action is pressed', async () => {
  const onPress = jest.fn();
  await showToast({ message: 'Deleted', action: { label: 'Undo', onPress } });

  await userEvent.press(screen.getByRole('button', { name: 'Undo' }));

  expect(onPress).toHaveBeenCalledTimes(1);
  expect(screen.queryByRole('alert')).toBeNull();
});

it('hides the toast that has the given id', async () => {
  const { id, result } = await showToast({ message: 'Added' });

  await act(() => result.current.hideToast(id));

  expect(screen.queryByRole('alert')).toBeNull();
});

it('ignores the id of a replaced toast', async () => {
  const { id, result } = await showToast({ message: 'Added' });
  await act(() => result.current.showToast({ message: 'Deleted' }));

  await act(() => result.current.hideToast(id));

  expect(screen.getByRole('alert')).toHaveTextContent('Deleted');
});

it('hides after its timeout', async () => {
  jest.useFakeTimers();
  await showToast({ message: 'Added' });

  await act(() => jest.advanceTimersByTime(4000));

  expect(screen.queryByRole('alert')).toBeNull();
});

it('does not re-render the component that shows it', async () => {
  const { useObservedToast } = await showToast({ message: 'Added' });

  expect(useObservedToast).toHaveBeenCalledTimes(1);
});

it('returns the same functions on every render', async () => {
  const { result, rerender } = await showToast({ message: 'Added' });
  const firstControls = result.current;

  await rerender(undefined);

  expect(result.current).toBe(firstControls);
});
