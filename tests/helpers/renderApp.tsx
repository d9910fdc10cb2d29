import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import type { TestInstance } from 'test-renderer';
import { App } from '../../src/App';
import { TAB_ROLE } from '../../src/ui/primitives/tabRole';
import type { FakeDependencies } from '../fakes/createFakeDependencies';

/** Long enough for queries to refetch and for a sheet to open or close. */
const SETTLE_DURATION_MS = 100;
/** Long enough for the hidden tabs and Quick Add to mount, one after another. */
const PRELOAD_DURATION_MS = 2000;
const STEP_DURATION_MS = 20;

beforeEach(() => {
  jest.useFakeTimers();
});

/** Advances the timers, not the app's `clock`. */
export async function advanceTimers(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Renders between the steps, so that timers which a render starts also advance. */
async function advanceTimersInSteps(durationMs: number) {
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += STEP_DURATION_MS) {
    await advanceTimers(STEP_DURATION_MS);
  }
}

/** Lets pending writes, refetches and the renders that follow them finish. */
export function waitForIdle() {
  return advanceTimersInSteps(SETTLE_DURATION_MS);
}

export function waitForPreloading() {
  return advanceTimersInSteps(PRELOAD_DURATION_MS);
}

/** Launches the whole app over the stored data of `dependencies`, which may be a `TestContext`. */
export async function renderApp(dependencies: FakeDependencies) {
  await render(
    <SafeAreaProvider>
      <App dependencies={dependencies} />
    </SafeAreaProvider>,
  );
  await waitForIdle();
}

export async function pressControl(role: string, name: string | RegExp) {
  await fireEvent.press(await screen.findByRole(role, { name }));
  await waitForIdle();
}

export function pressTab(name: string) {
  return pressControl(TAB_ROLE, name);
}

export function pressButton(name: string | RegExp) {
  return pressControl('button', name);
}

/** Presses `element` again before the write of the first press can finish. */
export async function pressTwice({ sqlConnection }: FakeDependencies, element: TestInstance) {
  const resumeStatements = sqlConnection.pauseStatements();
  await fireEvent.press(element);
  await fireEvent.press(element);
  resumeStatements();
  await waitForIdle();
}

export async function enterText(label: string | RegExp, text: string) {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
  await waitForIdle();
}

export async function runAccessibilityAction(buttonName: string | RegExp, actionName: string) {
  const button = await screen.findByRole('button', { name: buttonName });
  await fireEvent(button, 'accessibilityAction', { nativeEvent: { actionName } });
  await waitForIdle();
}

export async function emitLifecycleEvent(
  { lifecycle }: FakeDependencies,
  event: 'foreground' | 'background',
) {
  await act(() => lifecycle.emitEvent(event));
  await waitForIdle();
}
