import { randomUUID } from 'node:crypto';
import { createStore } from 'zustand/vanilla';
import { FakeBilling } from '../../dev/FakeBilling';
import { DEFAULT_DEV_SETTINGS } from '../../dev/settings/DevSettings';
import type { Dependencies } from '../../src/platform/Dependencies';
import type { PhotoPicker } from '../../src/platform/PhotoPicker';
import { FakeCamera } from './FakeCamera';
import { FakeClock } from './FakeClock';
import { FakeDevice } from './FakeDevice';
import { FakeDocuments } from './FakeDocuments';
import { FakeHaptics } from './FakeHaptics';
import { FakeImageProcessor } from './FakeImageProcessor';
import { FakeKeyValueStore } from './FakeKeyValueStore';
import { FakeLifecycle } from './FakeLifecycle';
import { FakeNotifications } from './FakeNotifications';
import { FakeRecognizer } from './FakeRecognizer';
import { FakeSqlConnection } from './FakeSqlConnection';
import { FakeTemporaryFiles } from './FakeTemporaryFiles';

/** Tuesday morning, local time. */
const DEFAULT_NOW = '2027-05-11T09:00';

export type FakeDependencies = ReturnType<typeof createFakeDependencies>;

/** Returns a phone with a fresh install, a free store account and every permission granted. */
export function createFakeDependencies({ now = DEFAULT_NOW } = {}) {
  const clock = new FakeClock(now);
  const sqlConnection = new FakeSqlConnection();
  const temporaryFiles = new FakeTemporaryFiles();
  const photoPicker: PhotoPicker = { pickPhoto: async () => temporaryFiles.createFile() };
  /** `setState({ billing: 'active' })` sets the subscription; `purchase` sets the next outcome. */
  const storeAccount = createStore(() => DEFAULT_DEV_SETTINGS);
  const loggedErrors: unknown[] = [];
  const dependencies = {
    billing: new FakeBilling(storeAccount, clock, () => undefined),
    camera: new FakeCamera(temporaryFiles),
    clock,
    device: new FakeDevice(),
    documents: new FakeDocuments(temporaryFiles),
    haptics: new FakeHaptics(),
    imageProcessor: new FakeImageProcessor(temporaryFiles),
    keyValueStore: new FakeKeyValueStore(),
    lifecycle: new FakeLifecycle(),
    notifications: new FakeNotifications(clock),
    photoPicker,
    recognizer: new FakeRecognizer(),
    temporaryFiles,
    createUuid: (): string => randomUUID(),
    openSqlConnection: async () => sqlConnection,
    logError: (error: unknown) => {
      loggedErrors.push(error);
    },
  } satisfies Dependencies;
  return { ...dependencies, sqlConnection, storeAccount, loggedErrors };
}
