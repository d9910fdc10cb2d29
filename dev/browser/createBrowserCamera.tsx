import { CameraView } from 'expo-camera';
import { lazy, type ReactElement, Suspense } from 'react';
import type { Camera, CameraPreviewProps } from '../../src/platform/Camera';
import { createSimulatedPermission } from './createSimulatedPermission';
import { SamplePagePreview } from './SamplePagePreview';

/** Previews `deviceCamera` when the computer has a webcam, and a sample page otherwise. */
export function createBrowserCamera(deviceCamera: Camera): Camera {
  const AvailablePreview = lazy(async () => ({
    default: (await CameraView.isAvailableAsync()) ? deviceCamera.Preview : SamplePagePreview,
  }));

  function Preview(props: CameraPreviewProps): ReactElement {
    return (
      <Suspense>
        <AvailablePreview {...props} />
      </Suspense>
    );
  }

  return { ...createSimulatedPermission('cameraPermission'), Preview };
}
