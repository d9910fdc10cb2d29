import type { ReactElement } from 'react';
import { BlankPageIllustration } from '../../ui/illustrations/spot/BlankPageIllustration';
import { CameraIllustration } from '../../ui/illustrations/spot/CameraIllustration';
import { Button } from '../../ui/primitives/Button';
import { ScanMessage } from './ScanMessage';
import type { ScanFailure } from './useScanFlow';

const FAILURE_TEXTS: Record<ScanFailure, { title: string; message: string }> = {
  noText: { title: 'No list found — try better light or a flatter page.', message: 'No import was used.' },
  unreadableImage: {
    title: 'That photo could not be opened',
    message: 'The file may be damaged. Take a new photo or choose another. No import was used.',
  },
  timedOut: {
    title: 'Reading took too long',
    message: 'Try again with only the list in the frame. No import was used.',
  },
  failed: {
    title: 'That page could not be read',
    message: 'Something went wrong while reading it. No import was used.',
  },
  cameraFailed: {
    title: 'The camera is not responding',
    message: 'Close other apps that use it and try again, or use a photo you already have.',
  },
};

interface FailureStepProps {
  failure: ScanFailure;
  onRetry: () => void;
  onPickPhoto: () => void;
}

export function FailureStep({ failure, onRetry, onPickPhoto }: FailureStepProps): ReactElement {
  const Illustration = failure === 'cameraFailed' ? CameraIllustration : BlankPageIllustration;
  return (
    <ScanMessage illustration={<Illustration />} {...FAILURE_TEXTS[failure]}>
      <Button label="Try again" icon="camera" onPress={onRetry} />
      <Button label="Choose from photos" icon="image" variant="secondary" onPress={onPickPhoto} />
    </ScanMessage>
  );
}
