import { useEffect, useEffectEvent, useImperativeHandle } from 'react';
import type { Camera, CameraPreviewProps } from '../../src/platform/Camera';
import type { PermissionState } from '../../src/platform/PermissionState';
import type { FakeTemporaryFiles } from './FakeTemporaryFiles';

export class FakeCamera implements Camera {
  permission: PermissionState = 'granted';
  /** The user's answer to the system prompt. */
  promptAnswer: PermissionState = 'granted';
  startCount = 0;
  fault: 'startFails' | 'captureFails' | null = null;

  readonly Preview: Camera['Preview'] = createPreview(this);

  constructor(private readonly temporaryFiles: FakeTemporaryFiles) {}

  async getPermission() {
    return this.permission;
  }

  async requestPermission() {
    if (this.permission !== 'blocked') this.permission = this.promptAnswer;
    return this.permission;
  }

  startPreview({ onReady, onError }: Pick<CameraPreviewProps, 'onReady' | 'onError'>) {
    this.startCount += 1;
    if (this.fault === 'startFails') onError(new Error('The camera is in use'));
    else onReady();
  }

  async capturePhoto() {
    if (this.fault === 'captureFails') throw new Error('The capture failed');
    return this.temporaryFiles.createFile();
  }
}

function createPreview(camera: FakeCamera) {
  return function FakePreview({ ref, onReady, onError }: CameraPreviewProps) {
    useImperativeHandle(ref, () => camera);
    const startPreview = useEffectEvent(() => camera.startPreview({ onReady, onError }));
    useEffect(() => startPreview(), []);
    return null;
  };
}
