import { act } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import type { FakeDependencies } from '../fakes/createFakeDependencies';
import { pressButton, pressTab, renderApp, waitForIdle } from './renderApp';

export async function renderAreas(dependencies: FakeDependencies) {
  await renderApp(dependencies);
  await pressTab('Areas');
}

export async function renderWorkOutline(dependencies: FakeDependencies) {
  await renderAreas(dependencies);
  await pressButton(/^Work, /);
}

/** Long-presses the outline at `y` and releases in place. */
export async function longPressOutline(y: number) {
  await act(() => fireGestureHandler(getByGestureTestId('outline-drag'), [{ state: State.ACTIVE, y }]));
  await waitForIdle();
}
