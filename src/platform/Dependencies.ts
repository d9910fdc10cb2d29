import type { Billing } from './Billing';
import type { Camera } from './Camera';
import type { Clock } from './Clock';
import type { SqlConnection } from './Database';
import type { Device } from './Device';
import type { Documents } from './Documents';
import type { Haptics } from './Haptics';
import type { ImageProcessor } from './ImageProcessor';
import type { KeyValueStore } from './KeyValueStore';
import type { Lifecycle } from './Lifecycle';
import type { Notifications } from './Notifications';
import type { PhotoPicker } from './PhotoPicker';
import type { Recognizer } from './Recognizer';
import type { TemporaryFiles } from './TemporaryFiles';

/** Every native capability of the app. An entry point creates them and passes them to `App`. */
export interface Dependencies {
  billing: Billing;
  camera: Camera;
  clock: Clock;
  device: Device;
  documents: Documents;
  haptics: Haptics;
  imageProcessor: ImageProcessor;
  keyValueStore: KeyValueStore;
  lifecycle: Lifecycle;
  notifications: Notifications;
  photoPicker: PhotoPicker;
  recognizer: Recognizer;
  temporaryFiles: TemporaryFiles;
  createUuid: () => string;
  openSqlConnection: () => Promise<SqlConnection>;
  /** Writes a handled `error` to the device log. Nothing leaves the phone. */
  logError: (error: unknown) => void;
}
