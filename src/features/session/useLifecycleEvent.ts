import { useEffect, useEffectEvent } from 'react';
import type { LifecycleEvent } from '../../platform/Lifecycle';
import { useServiceContext } from './useSession';

export function useLifecycleEvent(expectedEvent: LifecycleEvent, listener: () => void): void {
  const { lifecycle } = useServiceContext();
  const notifyListener = useEffectEvent(listener);
  useEffect(
    () =>
      lifecycle.subscribe((event) => {
        if (event === expectedEvent) notifyListener();
      }),
    [lifecycle, expectedEvent],
  );
}
