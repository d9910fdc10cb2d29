import { reloadAppAsync } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import { AppState, type AppStateStatus } from 'react-native';
import type { LifecycleEvent } from '../Lifecycle';
import { createLifecycle } from './createLifecycle';

jest.mock('expo', () => ({ reloadAppAsync: jest.fn() }));
jest.mock('expo-splash-screen', () => ({ hide: jest.fn() }));

const statusListeners = new Set<(status: AppStateStatus) => void>();

jest.spyOn(AppState, 'addEventListener').mockImplementation((_type, listener) => {
  statusListeners.add(listener);
  return { remove: () => statusListeners.delete(listener) };
});

function emitStatuses(statuses: AppStateStatus[]) {
  for (const status of statuses) statusListeners.forEach((listener) => listener(status));
}

function recordEvents() {
  const events: LifecycleEvent[] = [];
  const unsubscribe = createLifecycle().subscribe((event) => events.push(event));
  return { events, unsubscribe };
}

it('reports inactive as background', () => {
  const { events } = recordEvents();

  emitStatuses(['inactive']);

  expect(events).toEqual(['background']);
});

it('reports one event per transition', () => {
  const { events } = recordEvents();

  emitStatuses(['inactive', 'background', 'active', 'background']);

  expect(events).toEqual(['background', 'foreground', 'background']);
});

it('reports nothing after unsubscribing', () => {
  const { events, unsubscribe } = recordEvents();

  unsubscribe();
  emitStatuses(['background']);

  expect(events).toEqual([]);
});

it('hides the splash screen', () => {
  createLifecycle().hideSplashScreen();

  expect(SplashScreen.hide).toHaveBeenCalledTimes(1);
});

it('reloads the JavaScript runtime', async () => {
  await createLifecycle().reloadApp();

  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});
