import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

/**
 * Calls `callback` once, when no query has been active for `idleDurationMs`. Callbacks with different durations
 * do not overlap, because the reads that one starts restart the timers of the others.
 */
export function useQueryIdleCallback(callback: () => void, idleDurationMs: number): void {
  const queryClient = useQueryClient();
  const runCallback = useEffectEvent(callback);

  useEffect(() => {
    let timeoutId: ReturnType<typeof setTimeout> | undefined;
    const unsubscribe = queryClient.getQueryCache().subscribe(restartTimer);

    function restartTimer(): void {
      clearTimeout(timeoutId);
      if (queryClient.isFetching() > 0) return;
      timeoutId = setTimeout(() => {
        unsubscribe();
        runCallback();
      }, idleDurationMs);
    }

    restartTimer();
    return () => {
      unsubscribe();
      clearTimeout(timeoutId);
    };
  }, [queryClient, idleDurationMs]);
}
