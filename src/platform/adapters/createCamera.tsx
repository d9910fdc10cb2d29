import { Camera as ExpoCamera } from 'expo-camera';
import type { Camera } from '../Camera';
import type { TemporaryFiles } from '../TemporaryFiles';
import { CameraPreview } from './CameraPreview';
import { toPermissionState } from './toPermissionState';

/** `temporaryFiles` deletes a photo that arrives after its capture has timed out. */
export function createCamera(temporaryFiles: TemporaryFiles): Camera {
  return {
    getPermission: async () => toPermissionState(await ExpoCamera.getCameraPermissionsAsync()),
    requestPermission: async () => toPermissionState(await ExpoCamera.requestCameraPermissionsAsync()),
    Preview: (props) => <CameraPreview {...props} temporaryFiles={temporaryFiles} />,
  };
}
