import { useEffect, useState } from 'react';
import type { Milestone } from '../../domain/rewards/Progress';
import { useServiceContext } from '../session';

const DISPLAY_DURATION_MS = 3600;

/** Collects the milestones of each commit, with haptics, until none has been reached for `DISPLAY_DURATION_MS`. */
export function useRecentMilestones(): Milestone[] {
  const { session, haptics } = useServiceContext();
  const [milestones, setMilestones] = useState<Milestone[]>([]);

  useEffect(
    () =>
      session.subscribe((state, previousState) => {
        if (state.milestones === previousState.milestones || state.milestones.length === 0) return;
        haptics.playEffect('success');
        setMilestones((earlierMilestones) => [...earlierMilestones, ...state.milestones]);
      }),
    [session, haptics],
  );

  useEffect(() => {
    if (milestones.length === 0) return undefined;
    const timer = setTimeout(() => setMilestones([]), DISPLAY_DURATION_MS);
    return () => clearTimeout(timer);
  }, [milestones]);

  return milestones;
}
