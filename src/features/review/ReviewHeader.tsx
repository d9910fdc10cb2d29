import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { IconButton } from '../../ui/primitives/IconButton';
import { ScreenHeader } from '../../ui/primitives/ScreenHeader';
import { useDiscardConfirmation } from './useDiscardConfirmation';

export function ReviewHeader({ onRetake }: { onRetake: () => void }): ReactElement {
  const navigation = useNavigation();
  const confirmDiscard = useDiscardConfirmation();
  return (
    <ScreenHeader
      title="Review"
      onClose={() => navigation.goBack()}
      trailing={
        <IconButton icon="camera" label="Retake the photo" onPress={() => void confirmDiscard(onRetake)} />
      }
    />
  );
}
