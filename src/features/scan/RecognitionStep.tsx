import type { ReactElement } from 'react';
import { Button } from '../../ui/primitives/Button';
import { RecognitionAnimation } from './RecognitionAnimation';
import { ScanMessage } from './ScanMessage';

export function RecognitionStep({ onCancel }: { onCancel: () => void }): ReactElement {
  return (
    <ScanMessage
      illustration={<RecognitionAnimation />}
      title="Reading your list…"
      message="Finding the lines and ticks. The photo never leaves your phone."
    >
      <Button label="Cancel" variant="secondary" onPress={onCancel} />
    </ScanMessage>
  );
}
