import { randomUUID } from 'expo-crypto';
import type { Dependencies } from '../Dependencies';
import { createCamera } from './createCamera';
import { createClock } from './createClock';
import { createDevice } from './createDevice';
import { createDocuments } from './createDocuments';
import { createHaptics } from './createHaptics';
import { createImageProcessor } from './createImageProcessor';
import { createKeyValueStore } from './createKeyValueStore';
import { createLifecycle } from './createLifecycle';
import { createNotifications } from './createNotifications';
import { createPhotoPicker } from './createPhotoPicker';
import { createRecognizer } from './createRecognizer';
import { createTemporaryFiles } from './createTemporaryFiles';
import { createUnavailableBilling } from './createUnavailableBilling';
import { logError } from './logError';
import { openSqlConnection } from './openSqlConnection';

/** The adapters of a release build. Creating them calls no native code. */
export function createDeviceDependencies(): Dependencies {
  const temporaryFiles = createTemporaryFiles();

  return {
    billing: createUnavailableBilling(),
    camera: createCamera(temporaryFiles),
    clock: createClock(),
    device: createDevice(),
    documents: createDocuments(),
    haptics: createHaptics(),
    imageProcessor: createImageProcessor(),
    keyValueStore: createKeyValueStore(),
    lifecycle: createLifecycle(),
    notifications: createNotifications(),
    photoPicker: createPhotoPicker(),
    recognizer: createRecognizer(),
    temporaryFiles,
    createUuid: randomUUID,
    openSqlConnection,
    logError,
  };
}
