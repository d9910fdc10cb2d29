import { CameraView } from 'expo-camera';
import { useImperativeHandle, useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { CameraPreviewProps } from '../Camera';
import type { TemporaryFiles } from '../TemporaryFiles';
import { createCameraHandle } from './createCameraHandle';

interface Props extends CameraPreviewProps {
  temporaryFiles: TemporaryFiles;
}

export function CameraPreview({ ref, isTorchOn, onReady, onError, temporaryFiles }: Props): ReactElement {
  const viewRef = useRef<CameraView>(null);
  useImperativeHandle(ref, () => createCameraHandle(viewRef, temporaryFiles), [temporaryFiles]);

  return (
    <CameraView
      ref={viewRef}
      style={StyleSheet.absoluteFill}
      facing="back"
      enableTorch={isTorchOn}
      onCameraReady={onReady}
      onMountError={({ message }) => onError(new Error(message))}
    />
  );
}
