import type { TemporaryFiles } from '../../src/platform/TemporaryFiles';

/** An in-memory cache directory. */
export class FakeTemporaryFiles implements TemporaryFiles {
  private readonly bytesByUri = new Map<string, Uint8Array>();
  private createdFileCount = 0;

  createFile(bytes: Uint8Array = new Uint8Array()) {
    this.createdFileCount += 1;
    const uri = `file:///cache/${this.createdFileCount}`;
    this.bytesByUri.set(uri, bytes);
    return uri;
  }

  listUris() {
    return [...this.bytesByUri.keys()];
  }

  async readBytes(uri: string) {
    const bytes = this.bytesByUri.get(uri);
    if (!bytes) throw new Error(`No file at uri "${uri}"`);
    return bytes;
  }

  async deleteFile(uri: string) {
    this.bytesByUri.delete(uri);
  }

  async deleteAllFiles() {
    this.bytesByUri.clear();
  }
}
