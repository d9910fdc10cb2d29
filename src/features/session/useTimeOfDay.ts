import { useState } from 'react';
import { getTimeOfDay, type TimeOfDay } from '../../ui/illustrations/landscape/timeOfDay';
import { useLifecycleEvent } from './useLifecycleEvent';
import { useMinuteTimer } from './useMinuteTimer';
import { useServiceContext } from './useSession';

export function useTimeOfDay(): TimeOfDay {
  const { clock } = useServiceContext();
  const [hour, setHour] = useState(() => clock.getNow().getHours());
  const updateHour = (): void => setHour(clock.getNow().getHours());
  useMinuteTimer(updateHour);
  useLifecycleEvent('foreground', updateHour);
  return getTimeOfDay(hour);
}
