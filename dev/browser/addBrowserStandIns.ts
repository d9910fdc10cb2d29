import type { Dependencies } from '../../src/platform/Dependencies';
import { openOverlay } from '../panel/overlayStore';
import { browserDocuments } from './browserDocuments';
import { browserTemporaryFiles } from './browserTemporaryFiles';
import { createBrowserCamera } from './createBrowserCamera';
import { createBrowserNotifications } from './createBrowserNotifications';
import { createBrowserPhotoPicker } from './createBrowserPhotoPicker';
import { createTesseractRecognizer } from './createTesseractRecognizer';

/** Replaces the adapters in `dependencies` that cannot run in a browser. */
export function addBrowserStandIns(dependencies: Dependencies): Dependencies {
  return {
    ...dependencies,
    camera: createBrowserCamera(dependencies.camera),
    device: {
      ...dependencies.device,
      openSystemSettings() {
        openOverlay('permissions');
        return Promise.resolve();
      },
    },
    documents: browserDocuments,
    notifications: createBrowserNotifications(),
    photoPicker: createBrowserPhotoPicker(dependencies.photoPicker),
    recognizer: createTesseractRecognizer(),
    temporaryFiles: browserTemporaryFiles,
  };
}
