import { useEffect } from 'react';
import { useServiceContext } from './useSession';

/** Postpones the reload after a time zone change while `hasDraft` is true. */
export function useDraftRegistration(hasDraft: boolean): void {
  const { session } = useServiceContext();
  useEffect(() => {
    if (!hasDraft) return undefined;
    session.setState((state) => ({ openDraftCount: state.openDraftCount + 1 }));
    return () => session.setState((state) => ({ openDraftCount: state.openDraftCount - 1 }));
  }, [session, hasDraft]);
}
