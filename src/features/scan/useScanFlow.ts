import { useEffect, useRef, useState } from 'react';
import type { Review } from '../../domain/review/Review';
import { createReview } from '../../services/scan/createReview';
import { type RecognitionFailure, recognizeChecklist } from '../../services/scan/recognizeChecklist';
import { useServiceAction, useServiceContext } from '../session';

export type ScanFailure = RecognitionFailure | 'cameraFailed';

type ScanStep =
  | { name: 'capture' }
  | { name: 'recognition' }
  | { name: 'failure'; failure: ScanFailure }
  | { name: 'review'; review: Review };

interface ScanFlow {
  step: ScanStep;
  recognizePhoto: (photoUri: string) => void;
  pickPhoto: () => void;
  reportCameraError: (error: unknown) => void;
  /** Cancels a running recognition and returns to the camera. */
  restartScan: () => void;
}

export function useScanFlow(preferredAreaId: string | undefined): ScanFlow {
  const context = useServiceContext();
  const { runAction } = useServiceAction();
  const [step, setStep] = useState<ScanStep>({ name: 'capture' });
  const abortControllerRef = useRef<AbortController>(null);

  useEffect(() => () => abortControllerRef.current?.abort(), []);

  async function getResultStep(photoUri: string, signal: AbortSignal): Promise<ScanStep> {
    const result = await recognizeChecklist(context, photoUri, signal);
    if (result.status === 'recognized') {
      return { name: 'review', review: await createReview(context, result.checklist, preferredAreaId) };
    }
    return result.status === 'cancelled' ? { name: 'capture' } : { name: 'failure', failure: result.status };
  }

  function logFailure(error: unknown, failure: ScanFailure): ScanStep {
    context.logError(error);
    return { name: 'failure', failure };
  }

  function recognizePhoto(photoUri: string): void {
    abortControllerRef.current?.abort();
    abortControllerRef.current = new AbortController();
    const { signal } = abortControllerRef.current;
    setStep({ name: 'recognition' });
    void getResultStep(photoUri, signal)
      .catch((error: unknown) => logFailure(error, 'failed'))
      .then((resultStep) => {
        if (!signal.aborted) setStep(resultStep);
      });
  }

  function pickPhoto(): void {
    runAction(
      async ({ photoPicker }) => {
        const photoUri = await photoPicker.pickPhoto();
        if (photoUri !== null) recognizePhoto(photoUri);
      },
      { failureMessage: 'That photo didn’t open. Choose another one.' },
    );
  }

  function restartScan(): void {
    abortControllerRef.current?.abort();
    setStep({ name: 'capture' });
  }

  return {
    step,
    recognizePhoto,
    pickPhoto,
    restartScan,
    reportCameraError: (error) => setStep(logFailure(error, 'cameraFailed')),
  };
}
