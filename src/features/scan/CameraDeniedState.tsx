import type { ReactElement } from 'react';
import { CameraIllustration } from '../../ui/illustrations/spot/CameraIllustration';
import { Button } from '../../ui/primitives/Button';
import { useServiceAction } from '../session';
import { ScanMessage } from './ScanMessage';

interface CameraDeniedStateProps {
  /** Absent when the system no longer shows its prompt. */
  onRequestPermission?: () => void;
  onPickPhoto: () => void;
}

export function CameraDeniedState({
  onRequestPermission,
  onPickPhoto,
}: CameraDeniedStateProps): ReactElement {
  const { runAction } = useServiceAction();

  function openSettings(): void {
    runAction(({ device }) => device.openSystemSettings(), {
      failureMessage: 'Settings did not open. Open it from your home screen.',
    });
  }

  return (
    <ScanMessage
      illustration={<CameraIllustration />}
      title="Camera access is off"
      message="Allow it to photograph a list, or use a photo you already have."
    >
      <Button label="Choose from photos" icon="image" onPress={onPickPhoto} />
      {onRequestPermission && (
        <Button label="Allow camera" variant="secondary" onPress={onRequestPermission} />
      )}
      <Button
        label="Open Settings"
        variant={onRequestPermission ? 'text' : 'secondary'}
        onPress={openSettings}
      />
    </ScanMessage>
  );
}
