import { PermissionStatus } from 'expo';
import { toPermissionState } from './toPermissionState';

it.each([
  { status: PermissionStatus.GRANTED, canAskAgain: true, expected: 'granted' },
  { status: PermissionStatus.UNDETERMINED, canAskAgain: true, expected: 'undetermined' },
  { status: PermissionStatus.DENIED, canAskAgain: true, expected: 'denied' },
  { status: PermissionStatus.DENIED, canAskAgain: false, expected: 'blocked' },
])('maps status $status with canAskAgain $canAskAgain to $expected', ({ status, canAskAgain, expected }) => {
  const granted = status === PermissionStatus.GRANTED;

  expect(toPermissionState({ status, canAskAgain, granted, expires: 'never' })).toBe(expected);
});
