import { impactAsync, notificationAsync, selectionAsync } from 'expo-haptics';
import { createHaptics } from './createHaptics';
import { logError } from './logError';

jest.mock('./logError');
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(async () => undefined),
  notificationAsync: jest.fn(async () => undefined),
  selectionAsync: jest.fn(async () => undefined),
}));

it.each([
  ['selection', selectionAsync, []],
  ['impact', impactAsync, ['light']],
  ['success', notificationAsync, ['success']],
  ['warning', notificationAsync, ['warning']],
] as const)('plays the system feedback for %s', (effect, libraryFunction, expectedArguments) => {
  createHaptics().playEffect(effect);

  expect(libraryFunction).toHaveBeenLastCalledWith(...expectedArguments);
});

it('logs a failure instead of throwing', async () => {
  const error = new Error('No vibrator');
  jest.mocked(selectionAsync).mockRejectedValueOnce(error);

  createHaptics().playEffect('selection');
  await Promise.resolve();

  expect(logError).toHaveBeenCalledWith(error);
});
