import { type ReactElement, useRef, useState } from 'react';
import type { CameraHandle } from '../../platform/Camera';
import { useServiceAction, useServiceContext } from '../session';
import { CameraFooter } from './CameraFooter';
import { CameraHeader } from './CameraHeader';
import { PageGuide } from './PageGuide';

export interface ViewfinderProps {
  onCapture: (photoUri: string) => void;
  onPickPhoto: () => void;
  onError: (error: unknown) => void;
}

/** The running camera and its controls. */
export function Viewfinder({ onCapture, onPickPhoto, onError }: ViewfinderProps): ReactElement {
  const { Preview } = useServiceContext().camera;
  const { runAction, isPending: isCapturing } = useServiceAction();
  const cameraRef = useRef<CameraHandle>(null);
  const [isReady, setIsReady] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);

  function capturePhoto(): void {
    runAction(async ({ haptics }) => {
      haptics.playEffect('impact');
      await cameraRef.current?.capturePhoto().then(onCapture, onError);
    });
  }

  return (
    <>
      <Preview ref={cameraRef} isTorchOn={isTorchOn} onReady={() => setIsReady(true)} onError={onError} />
      <CameraHeader isTorchOn={isTorchOn} onTorchChange={setIsTorchOn} />
      <PageGuide />
      <CameraFooter
        isReady={isReady}
        isCapturing={isCapturing}
        onCapture={capturePhoto}
        onPickPhoto={onPickPhoto}
      />
    </>
  );
}
