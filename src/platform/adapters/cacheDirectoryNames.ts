/** Every subdirectory of `Paths.cache` that can hold user data. The libraries fix the first three names. */
export const CACHE_DIRECTORY_NAMES = {
  camera: 'Camera',
  imagePicker: 'ImagePicker',
  imageManipulator: 'ImageManipulator',
  exportDocuments: 'ExportDocuments',
  pickedDocuments: 'PickedDocuments',
} as const;
