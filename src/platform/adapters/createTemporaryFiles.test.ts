import { File, Paths } from 'expo-file-system';
import { createTemporaryFiles } from './createTemporaryFiles';

// jest-expo backs expo-file-system with the library's own in-memory file system.
const temporaryFiles = createTemporaryFiles();

function createFile(...pathSegments: ConstructorParameters<typeof File>) {
  const file = new File(...pathSegments);
  file.create({ intermediates: true, overwrite: true });
  return file;
}

it('reads the bytes of a file', async () => {
  const file = createFile(Paths.cache, 'crop.jpg');
  await file.write(Uint8Array.of(255, 216));

  expect(await temporaryFiles.readBytes(file.uri)).toEqual(Uint8Array.of(255, 216));
});

describe('deleteFile', () => {
  it('deletes a file in the cache', async () => {
    const file = createFile(Paths.cache, 'Camera', 'photo.jpg');

    await temporaryFiles.deleteFile(file.uri);

    expect(file.exists).toBe(false);
  });

  it('ignores a missing file', async () => {
    await expect(temporaryFiles.deleteFile(`${Paths.cache.uri}missing.jpg`)).resolves.toBeUndefined();
  });

  it.each([
    ['in the document directory', `${Paths.document.uri}original.jpg`],
    ['behind a content URI', 'content://media/external/images/1'],
    ['reached through a parent segment', `${Paths.cache.uri}../document/original.jpg`],
    ['in a directory whose name starts like the cache', `${Paths.cache.uri.slice(0, -1)}-other/original.jpg`],
  ])('keeps a file %s', async (_description, uri) => {
    const file = createFile(uri);

    await temporaryFiles.deleteFile(uri);

    expect(file.exists).toBe(true);
  });
});

describe('deleteAllFiles', () => {
  it.each(['Camera', 'ImagePicker', 'ImageManipulator'])(
    'deletes the images in %s',
    async (directoryName) => {
      const file = createFile(Paths.cache, directoryName, 'photo.jpg');

      await temporaryFiles.deleteAllFiles();

      expect(file.exists).toBe(false);
    },
  );

  it("keeps other libraries' cached files", async () => {
    const file = createFile(Paths.cache, 'ExponentAsset-font.ttf');

    await temporaryFiles.deleteAllFiles();

    expect(file.exists).toBe(true);
  });
});
