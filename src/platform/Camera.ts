import type { ComponentType, Ref } from 'react';
import type { PermissionState } from './PermissionState';

export interface CameraHandle {
  /** Resolves with the URI of a temporary image. Rejects on failure or timeout. Call after `onReady`. */
  capturePhoto(): Promise<string>;
}

export interface CameraPreviewProps {
  ref: Ref<CameraHandle>;
  isTorchOn: boolean;
  onReady: () => void;
  onError: (error: Error) => void;
}

export interface Camera {
  getPermission(): Promise<PermissionState>;
  requestPermission(): Promise<PermissionState>;
  /** Fills its parent. Mounting it starts the camera. */
  Preview: ComponentType<CameraPreviewProps>;
}
