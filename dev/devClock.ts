import type { Duration } from 'date-fns';
import { add } from 'date-fns/add';
import type { Clock } from '../src/platform/Clock';
import { devSettingsStore } from './settings/devSettingsStore';

const TICK_INTERVAL_MS = 250;

/** Runs at the system clock's rate, shifted by the `clockOffsetMs` setting. */
export const devClock: Clock = {
  getNow: () => new Date(Date.now() + devSettingsStore.getState().clockOffsetMs),
};

export function advanceClock(duration: Duration): void {
  devSettingsStore.setState({ clockOffsetMs: add(devClock.getNow(), duration).getTime() - Date.now() });
}

export function resetClock(): void {
  devSettingsStore.setState({ clockOffsetMs: 0 });
}

/** Calls `listener` several times a second. Returns an unsubscribe function. */
export function subscribeToClock(listener: () => void): () => void {
  const intervalId = setInterval(listener, TICK_INTERVAL_MS);
  return () => clearInterval(intervalId);
}
