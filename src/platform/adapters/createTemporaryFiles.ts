/* eslint-disable @typescript-eslint/require-await -- `async` turns the library's synchronous exceptions into rejections. */
import { Directory, File, Paths } from 'expo-file-system';
import type { TemporaryFiles } from '../TemporaryFiles';
import { CACHE_DIRECTORY_NAMES } from './cacheDirectoryNames';

export function createTemporaryFiles(): TemporaryFiles {
  return {
    readBytes: async (uri) => new File(uri).bytes(),
    async deleteFile(uri) {
      if (isInsideCache(uri)) await deleteIfExists(new File(uri));
    },
    async deleteAllFiles() {
      const directories = Object.values(CACHE_DIRECTORY_NAMES).map(
        (name) => new Directory(Paths.cache, name),
      );
      await Promise.all(directories.map(deleteIfExists));
    },
  };
}

/** A directory's URI ends with a slash, so a sibling whose name has the same prefix does not match. */
function isInsideCache(uri: string): boolean {
  return Paths.normalize(uri).startsWith(Paths.cache.uri);
}

async function deleteIfExists(entry: File | Directory): Promise<void> {
  if (entry.exists) entry.delete();
}
