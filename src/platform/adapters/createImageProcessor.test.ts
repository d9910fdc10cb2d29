import { ImageManipulator } from 'expo-image-manipulator';
import { createImageProcessor } from './createImageProcessor';

const SOURCE_URI = 'file:///cache/ImagePicker/photo.heic';
const SAVED_IMAGE = { uri: 'file:///cache/ImageManipulator/output.jpg', width: 1920, height: 2560 };

const mockImage = { saveAsync: jest.fn(async () => SAVED_IMAGE), release: jest.fn() };
const mockContext = {
  rotate: jest.fn().mockReturnThis(),
  crop: jest.fn().mockReturnThis(),
  resize: jest.fn().mockReturnThis(),
  renderAsync: jest.fn(async () => mockImage),
  release: jest.fn(),
};

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn(() => mockContext) },
  SaveFormat: { JPEG: 'jpeg' },
}));

const imageProcessor = createImageProcessor();

beforeEach(() => jest.clearAllMocks());

describe('normalizeImage', () => {
  it('resolves with a new JPEG file', async () => {
    expect(await imageProcessor.normalizeImage(SOURCE_URI, 0)).toEqual(SAVED_IMAGE);
    expect(mockImage.saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: 'jpeg' }));
  });

  it('bounds both sides while decoding', async () => {
    await imageProcessor.normalizeImage(SOURCE_URI, 0);

    expect(ImageManipulator.manipulate).toHaveBeenCalledWith(SOURCE_URI, { maxWidth: 2560, maxHeight: 2560 });
  });

  it('rotates by rotationDegrees', async () => {
    await imageProcessor.normalizeImage(SOURCE_URI, 270);

    expect(mockContext.rotate).toHaveBeenCalledWith(270);
  });

  it('rejects when the image cannot be decoded', async () => {
    mockContext.renderAsync.mockRejectedValueOnce(new Error('Could not load the image'));

    await expect(imageProcessor.normalizeImage(SOURCE_URI, 0)).rejects.toThrow('Could not load the image');
  });

  it('releases the native bitmaps even when saving fails', async () => {
    mockImage.saveAsync.mockRejectedValueOnce(new Error('Disk full'));

    await expect(imageProcessor.normalizeImage(SOURCE_URI, 0)).rejects.toThrow('Disk full');

    expect(mockImage.release).toHaveBeenCalledTimes(1);
    expect(mockContext.release).toHaveBeenCalledTimes(1);
  });
});

describe('cropImage', () => {
  it('scales the cropped region to outputSize', async () => {
    await imageProcessor.cropImage(
      SOURCE_URI,
      { left: 10, top: 20, width: 300, height: 400 },
      { width: 75, height: 100 },
    );

    expect(mockContext.crop).toHaveBeenCalledWith({ originX: 10, originY: 20, width: 300, height: 400 });
    expect(mockContext.resize).toHaveBeenCalledWith({ width: 75, height: 100 });
  });
});
