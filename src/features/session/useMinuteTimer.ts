import { millisecondsInMinute } from 'date-fns/constants';
import { useEffect, useEffectEvent } from 'react';
import { useServiceContext } from './useSession';

/** Calls `listener` at the start of each clock minute. */
export function useMinuteTimer(listener: () => void): void {
  const { clock } = useServiceContext();
  const notifyListener = useEffectEvent(listener);

  useEffect(() => {
    let timeoutId: ReturnType<typeof setTimeout>;
    function scheduleTimeout(): void {
      const delayMs = millisecondsInMinute - (clock.getNow().getTime() % millisecondsInMinute);
      timeoutId = setTimeout(() => {
        notifyListener();
        scheduleTimeout();
      }, delayMs);
    }
    scheduleTimeout();
    return () => clearTimeout(timeoutId);
  }, [clock]);
}
