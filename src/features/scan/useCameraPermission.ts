import { useEffect, useEffectEvent, useState } from 'react';
import type { Camera } from '../../platform/Camera';
import type { PermissionState } from '../../platform/PermissionState';
import { useLifecycleEvent, useServiceContext } from '../session';

interface CameraPermission {
  /** Null until it has been read and the first prompt has been answered. */
  permission: PermissionState | null;
  requestPermission: () => void;
}

async function requestPermissionIfUndetermined(camera: Camera): Promise<PermissionState> {
  const permission = await camera.getPermission();
  return permission === 'undetermined' ? camera.requestPermission() : permission;
}

/** Prompts on first use, and reads the permission again when the user returns from the system settings. */
export function useCameraPermission(onError: (error: unknown) => void): CameraPermission {
  const { camera } = useServiceContext();
  const [permission, setPermission] = useState<PermissionState | null>(null);

  function updatePermission(result: Promise<PermissionState>): void {
    result.then(setPermission, onError);
  }

  const initializePermission = useEffectEvent(() =>
    updatePermission(requestPermissionIfUndetermined(camera)),
  );
  useEffect(() => initializePermission(), []);
  useLifecycleEvent('foreground', () => updatePermission(camera.getPermission()));

  return { permission, requestPermission: () => updatePermission(camera.requestPermission()) };
}
