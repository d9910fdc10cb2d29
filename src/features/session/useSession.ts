import { createContext, use } from 'react';
import { useStore } from 'zustand';
import type { ServiceContext, SessionState } from '../../services/ServiceContext';

export const SessionContext = createContext<ServiceContext | null>(null);

export function useServiceContext(): ServiceContext {
  const context = use(SessionContext);
  if (context === null) throw new Error('useServiceContext must be called inside SessionProvider');
  return context;
}

/** Re-renders the caller when the result of `selector` changes. */
export function useSession<Selection>(selector: (state: SessionState) => Selection): Selection {
  return useStore(useServiceContext().session, selector);
}

export function useIsPro(): boolean {
  return useSession((state) => state.isPro);
}
