import { fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import type { CameraHandle } from '../Camera';
import { TimeoutError } from '../rejectAfterTimeout';
import { createCamera } from './createCamera';

const PHOTO = { uri: 'file:///cache/Camera/photo.jpg' };
const CAPTURE_TIMEOUT_MS = 10_000;
const mockTakePicture = jest.fn();

jest.mock('expo-camera', () => {
  const { Component } = jest.requireActual('react');
  const { View } = jest.requireActual('react-native');

  class CameraView extends Component {
    takePictureAsync = mockTakePicture;

    render() {
      return <View testID="camera-view" {...this.props} />;
    }
  }
  return {
    CameraView,
    Camera: { getCameraPermissionsAsync: jest.fn(), requestCameraPermissionsAsync: jest.fn() },
  };
});

const { getCameraPermissionsAsync, requestCameraPermissionsAsync } = jest.requireMock('expo-camera').Camera;
const temporaryFiles = { readBytes: jest.fn(), deleteFile: jest.fn(), deleteAllFiles: jest.fn() };
const camera = createCamera(temporaryFiles);

async function renderPreview(props = {}) {
  const ref = createRef<CameraHandle>();
  await render(
    <camera.Preview ref={ref} isTorchOn={false} onReady={jest.fn()} onError={jest.fn()} {...props} />,
  );
  return ref.current as CameraHandle;
}

describe('permissions', () => {
  it('reports a denial that cannot be requested again as blocked', async () => {
    getCameraPermissionsAsync.mockResolvedValue({ status: 'denied', canAskAgain: false });

    expect(await camera.getPermission()).toBe('blocked');
  });

  it('resolves with the answer to the prompt', async () => {
    requestCameraPermissionsAsync.mockResolvedValue({ status: 'granted' });

    expect(await camera.requestPermission()).toBe('granted');
  });
});

describe('Preview', () => {
  it('turns the torch on', async () => {
    await renderPreview({ isTorchOn: true });

    expect(screen.getByTestId('camera-view')).toHaveProp('enableTorch', true);
  });

  it('reports that the camera is ready', async () => {
    const onReady = jest.fn();
    await renderPreview({ onReady });

    await fireEvent(screen.getByTestId('camera-view'), 'cameraReady');

    expect(onReady).toHaveBeenCalledTimes(1);
  });

  it('reports a camera that cannot start', async () => {
    const onError = jest.fn();
    await renderPreview({ onError });

    await fireEvent(screen.getByTestId('camera-view'), 'mountError', { message: 'Camera in use' });

    expect(onError).toHaveBeenCalledWith(new Error('Camera in use'));
  });
});

describe('capturePhoto', () => {
  let handle: CameraHandle;

  beforeEach(async () => {
    handle = await renderPreview();
    mockTakePicture.mockReset().mockResolvedValue(PHOTO);
    temporaryFiles.deleteFile.mockClear();
    jest.useFakeTimers();
  });

  afterEach(() => jest.useRealTimers());

  function delayNextPhoto(delayMs: number) {
    mockTakePicture.mockImplementationOnce(
      () => new Promise((resolve) => setTimeout(resolve, delayMs, PHOTO)),
    );
  }

  it('resolves with the URI of the photo', async () => {
    expect(await handle.capturePhoto()).toBe(PHOTO.uri);
  });

  it.each([
    ['an unmounted view returns nothing', undefined],
    ['a failed write omits the URI', { width: 3000, height: 4000 }],
  ])('rejects when %s', async (_description, picture) => {
    mockTakePicture.mockResolvedValue(picture);

    await expect(handle.capturePhoto()).rejects.toThrow('without a uri');
  });

  it('starts a second capture only after the first has settled', async () => {
    delayNextPhoto(500);
    const captures = Promise.all([handle.capturePhoto(), handle.capturePhoto()]);

    await jest.advanceTimersByTimeAsync(499);
    expect(mockTakePicture).toHaveBeenCalledTimes(1);

    await Promise.all([captures, jest.advanceTimersByTimeAsync(1)]);
    expect(mockTakePicture).toHaveBeenCalledTimes(2);
  });

  it('keeps a photo that arrives in time', async () => {
    await handle.capturePhoto();

    await jest.advanceTimersByTimeAsync(CAPTURE_TIMEOUT_MS);

    expect(temporaryFiles.deleteFile).not.toHaveBeenCalled();
  });

  describe('after a timeout', () => {
    let timedOutCapture: Promise<string>;

    beforeEach(async () => {
      delayNextPhoto(CAPTURE_TIMEOUT_MS + 1);
      timedOutCapture = handle.capturePhoto();
      await Promise.allSettled([timedOutCapture, jest.advanceTimersByTimeAsync(CAPTURE_TIMEOUT_MS)]);
    });

    it('rejects with a TimeoutError', async () => {
      await expect(timedOutCapture).rejects.toBeInstanceOf(TimeoutError);
    });

    it('deletes the late photo', async () => {
      await jest.advanceTimersByTimeAsync(1);

      expect(temporaryFiles.deleteFile).toHaveBeenCalledWith(PHOTO.uri);
    });

    it('accepts another capture', async () => {
      expect(await handle.capturePhoto()).toBe(PHOTO.uri);
    });
  });
});
