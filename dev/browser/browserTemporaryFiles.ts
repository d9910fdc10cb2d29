import type { TemporaryFiles } from '../../src/platform/TemporaryFiles';

const createdUris = new Set<string>();

/** Returns an object URL for `blob`, valid until `browserTemporaryFiles` deletes it or the page unloads. */
export function createTemporaryFile(blob: Blob): string {
  const uri = URL.createObjectURL(blob);
  createdUris.add(uri);
  return uri;
}

export async function copyToTemporaryFile(url: string): Promise<string> {
  const response = await fetch(url);
  return createTemporaryFile(await response.blob());
}

function revokeUri(uri: string): void {
  URL.revokeObjectURL(uri);
  createdUris.delete(uri);
}

export const browserTemporaryFiles: TemporaryFiles = {
  async readBytes(uri) {
    const response = await fetch(uri);
    return new Uint8Array(await response.arrayBuffer());
  },
  deleteFile(uri) {
    revokeUri(uri);
    return Promise.resolve();
  },
  deleteAllFiles() {
    createdUris.forEach(revokeUri);
    return Promise.resolve();
  },
};
