import type { PhotoPicker } from '../../src/platform/PhotoPicker';
import { getSamplePagePath } from '../sample-pages/samplePages';
import { copyToTemporaryFile } from './browserTemporaryFiles';
import { openPhotoLibrary } from './PhotoLibrary';

/** Offers the sample pages, and `devicePicker` for any other image. */
export function createBrowserPhotoPicker(devicePicker: PhotoPicker): PhotoPicker {
  return {
    async pickPhoto() {
      const selection = await openPhotoLibrary();
      if (selection === 'cancelled') return null;
      if (selection === 'file') return devicePicker.pickPhoto();
      return copyToTemporaryFile(getSamplePagePath(selection));
    },
  };
}
