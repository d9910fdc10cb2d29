import type { ReactElement } from 'react';
import { useIsSmallScreen } from '../theme/useIsSmallScreen';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  title?: string;
  message?: string;
  onRetry: () => void;
}

export function ErrorState({
  title = 'This didn’t load',
  message = 'Try again. If it keeps happening, close and reopen Inktrail.',
  onRetry,
}: ErrorStateProps): ReactElement {
  const isSmallScreen = useIsSmallScreen();
  return (
    <EmptyState
      icon={isSmallScreen ? undefined : 'alert-circle'}
      title={title}
      message={message}
      actions={<Button label="Try again" icon="refresh-cw" variant="secondary" onPress={onRetry} />}
    />
  );
}
