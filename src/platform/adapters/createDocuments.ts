import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import type { Documents, ExportDocument, PickedDocument } from '../Documents';
import { CACHE_DIRECTORY_NAMES } from './cacheDirectoryNames';

export function createDocuments(): Documents {
  return { createExportDocument, pickDocument };
}

async function createExportDocument(fileName: string): Promise<ExportDocument> {
  const file = new File(createCacheDirectory(CACHE_DIRECTORY_NAMES.exportDocuments), fileName);
  await file.write('');

  return {
    appendText: (text) => file.write(text, { append: true }),
    // The file outlives this call: Android may resolve before the recipient has read it.
    share: () => shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' }),
  };
}

async function pickDocument(): Promise<PickedDocument | null> {
  // No MIME filter: mail and cloud apps often label a JSON file as text or binary.
  const { canceled, result: file } = await File.pickFileAsync();
  if (canceled) return null;

  // iOS returns a copy in tmp/, where `TemporaryFiles` cannot delete it. Android returns the original.
  if (Platform.OS === 'ios') {
    await file.move(createCacheDirectory(CACHE_DIRECTORY_NAMES.pickedDocuments), { overwrite: true });
  }
  return { byteCount: file.size, readText: () => file.text() };
}

function createCacheDirectory(name: string): Directory {
  const directory = new Directory(Paths.cache, name);
  directory.create({ idempotent: true });
  return directory;
}
