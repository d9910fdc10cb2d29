/** The images and exports that the app holds in its cache directory. */
export interface TemporaryFiles {
  readBytes(uri: string): Promise<Uint8Array>;
  /** Does nothing when `uri` is missing or outside the cache, so an original photo is never deleted. */
  deleteFile(uri: string): Promise<void>;
  deleteAllFiles(): Promise<void>;
}
