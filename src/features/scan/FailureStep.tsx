import type { ReactElement } from 'react';
import { BlankPageIllustration } from '../../ui/illustrations/spot/BlankPageIllustration';
import { CameraIllustration } from '../../ui/illustrations/spot/CameraIllustration';
import { Button } from '../../ui/primitives/Button';
import { ScanMessage } from './ScanMessage';
import type { ScanFailure } from './useScanFlow';

const FAILURE_TEXTS: Record<ScanFailure, { title: string; message: string }> = {
  noText: { title: 'No list found — try better light or a flatter page.', message: 'No import was used.' },
  unreadableImage: {
    title: 'That photo didn’t open',
    message: 'The file may be damaged. Take a new photo or choose another. No import was used.',
  },
  timedOut: {
    title: 'Reading took too long',
    message: 'Try again with only the list in the frame. No import was used.',
  },
  failed: {
    title: 'That page couldn’t be read',
    message: 'Try again, or choose another photo. No import was used.',
  },
  cameraFailed: {
    title: 'The camera isn’t working',
    message: 'Close other apps that use it and try again, or choose a photo.',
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
