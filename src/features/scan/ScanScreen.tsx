import type { ReactElement } from 'react';
import type { RootScreenProps } from '../../navigation/routes';
import { ReviewStep } from '../review';
import { CaptureStep } from './CaptureStep';
import { FailureStep } from './FailureStep';
import { RecognitionStep } from './RecognitionStep';
import { useScanFlow } from './useScanFlow';

export function ScanScreen({ route }: RootScreenProps<'Scan'>): ReactElement {
  const { step, recognizePhoto, pickPhoto, reportCameraError, restartScan } = useScanFlow(
    route.params?.areaId,
  );
  switch (step.name) {
    case 'capture':
      return <CaptureStep onCapture={recognizePhoto} onPickPhoto={pickPhoto} onError={reportCameraError} />;
    case 'recognition':
      return <RecognitionStep onCancel={restartScan} />;
    case 'failure':
      return <FailureStep failure={step.failure} onRetry={restartScan} onPickPhoto={pickPhoto} />;
    case 'review':
      return <ReviewStep initialReview={step.review} onRetake={restartScan} />;
  }
}
