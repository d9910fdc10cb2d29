import { useEffect, useState } from 'react';
import { isSessionOutdated, refreshSession } from '../../services/launch/refreshSession';
import { useLifecycleEvent } from './useLifecycleEvent';
import { useMinuteTimer } from './useMinuteTimer';
import { useServiceContext, useSession } from './useSession';

/** Keeps the session current as time passes and the phone's settings change. Renders nothing. */
export function SessionRefresher(): null {
  const context = useServiceContext();
  useLifecycleEvent('foreground', () => void refreshSession(context));
  useMinuteTimer(() => {
    if (isSessionOutdated(context)) void refreshSession(context);
  });
  useTimeZoneReload();
  return null;
}

/** Hermes caches the time zone until the runtime restarts, which must wait for unsaved input. */
function useTimeZoneReload(): void {
  const { lifecycle, logError } = useServiceContext();
  const timeZone = useSession((state) => state.calendarPreferences.timeZone);
  const hasOpenDraft = useSession((state) => state.openDraftCount > 0);
  const [launchTimeZone] = useState(timeZone);
  const shouldReload = timeZone !== launchTimeZone && !hasOpenDraft;

  useEffect(() => {
    if (shouldReload) lifecycle.reloadApp().catch(logError);
  }, [shouldReload, lifecycle, logError]);
}
