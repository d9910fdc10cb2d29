import { launchImageLibraryAsync } from 'expo-image-picker';
import type { PhotoPicker } from '../PhotoPicker';

/** Uses the system photo picker, which needs no permission. */
export function createPhotoPicker(): PhotoPicker {
  return {
    async pickPhoto() {
      const { assets } = await launchImageLibraryAsync({ mediaTypes: ['images'] });
      return assets?.[0]?.uri ?? null;
    },
  };
}
