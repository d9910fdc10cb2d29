import { type CSSProperties, type ReactElement, useImperativeHandle } from 'react';
import { useStore } from 'zustand';
import type { CameraPreviewProps } from '../../src/platform/Camera';
import { DEV_PALETTE } from '../panel/devPalette';
import { getSamplePagePath } from '../sample-pages/samplePages';
import { devSettingsStore } from '../settings/devSettingsStore';
import { copyToTemporaryFile } from './browserTemporaryFiles';

const IMAGE_STYLE: CSSProperties = {
  position: 'absolute',
  boxSizing: 'border-box',
  width: '100%',
  height: '100%',
  padding: '12%',
  objectFit: 'contain',
  backgroundColor: DEV_PALETTE.cameraBackground,
};

/** Shows and captures the sample page that the `cameraPage` setting selects. */
export function SamplePagePreview({ ref, isTorchOn, onReady, onError }: CameraPreviewProps): ReactElement {
  const pagePath = useStore(devSettingsStore, ({ cameraPage }) => getSamplePagePath(cameraPage));
  useImperativeHandle(ref, () => ({ capturePhoto: () => copyToTemporaryFile(pagePath) }));

  return (
    <img
      alt=""
      src={pagePath}
      onLoad={onReady}
      onError={() => onError(new Error(`Failed to load ${pagePath}`))}
      style={{ ...IMAGE_STYLE, filter: isTorchOn ? 'none' : 'brightness(0.88)' }}
    />
  );
}
