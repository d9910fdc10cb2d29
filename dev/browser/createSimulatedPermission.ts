import type { PermissionState } from '../../src/platform/PermissionState';
import { devSettingsStore } from '../settings/devSettingsStore';

interface SimulatedPermission {
  getPermission: () => Promise<PermissionState>;
  requestPermission: () => Promise<PermissionState>;
}

/** A request grants an `undetermined` permission and leaves any other state unchanged. */
export function createSimulatedPermission(
  settingName: 'cameraPermission' | 'notificationPermission',
): SimulatedPermission {
  const getState = (): PermissionState => devSettingsStore.getState()[settingName];

  return {
    getPermission: () => Promise.resolve(getState()),
    requestPermission() {
      if (getState() === 'undetermined') devSettingsStore.setState({ [settingName]: 'granted' });
      return Promise.resolve(getState());
    },
  };
}
