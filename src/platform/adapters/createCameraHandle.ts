import type { CameraCapturedPicture, CameraView } from 'expo-camera';
import type { RefObject } from 'react';
import type { CameraHandle } from '../Camera';
import { createSerialQueue } from '../createSerialQueue';
import { rejectAfterTimeout, TimeoutError } from '../rejectAfterTimeout';
import type { TemporaryFiles } from '../TemporaryFiles';
import { logError } from './logError';

/** Android never settles a capture that starts before the camera is ready. */
const CAPTURE_TIMEOUT_MS = 10_000;

/** Runs captures one at a time, because iOS rejects a capture while another is pending. */
export function createCameraHandle(
  viewRef: RefObject<CameraView | null>,
  temporaryFiles: TemporaryFiles,
): CameraHandle {
  const captureQueue = createSerialQueue();

  async function capturePhotoWithTimeout(): Promise<string> {
    const pendingUri = takePicture(viewRef.current);
    try {
      return await rejectAfterTimeout(pendingUri, CAPTURE_TIMEOUT_MS);
    } catch (error) {
      if (error instanceof TimeoutError) {
        pendingUri.then((lateUri) => temporaryFiles.deleteFile(lateUri)).catch(logError);
      }
      throw error;
    }
  }

  return { capturePhoto: () => captureQueue.enqueue(capturePhotoWithTimeout) };
}

async function takePicture(view: CameraView | null): Promise<string> {
  // Despite the library's types, an unmounted view returns undefined and a failed iOS write omits `uri`.
  const picture: Partial<CameraCapturedPicture> | undefined = await view?.takePictureAsync();
  if (!picture?.uri) throw new Error('takePictureAsync resolved without a uri');
  return picture.uri;
}
