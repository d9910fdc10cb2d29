import { useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { ErrorState } from '../../ui/primitives/ErrorState';
import { LoadingState } from '../../ui/primitives/LoadingState';

/** What a screen shows in place of data that has not loaded. */
export function QueryFallback({ isError }: { isError: boolean }): ReactElement {
  const queryClient = useQueryClient();
  return isError ? <ErrorState onRetry={() => void queryClient.invalidateQueries()} /> : <LoadingState />;
}
