import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { useStore } from 'zustand';
import type { ServiceContext } from '../../services/ServiceContext';
import { ThemeProvider } from '../../ui/theme/ThemeProvider';
import { SessionRefresher } from './SessionRefresher';
import { SessionContext } from './useSession';

/** The database is local and changes only through commits, so a result stays fresh until the next one. */
const QUERY_OPTIONS = { networkMode: 'always', staleTime: Infinity, gcTime: 0, retry: false } as const;

/**
 * Cancels first, because a read that began before the commit would store its result as fresh.
 * Does not await the cancellation, so that the new reads are queued before the reminder reconciliation.
 */
function refreshQueries(queryClient: QueryClient): void {
  void queryClient.cancelQueries();
  void queryClient.invalidateQueries();
}

interface SessionProviderProps {
  context: ServiceContext;
  children: ReactNode;
}

export function SessionProvider({ context, children }: SessionProviderProps): ReactElement {
  const [queryClient] = useState(() => new QueryClient({ defaultOptions: { queries: QUERY_OPTIONS } }));
  const appearance = useStore(context.session, (state) => state.settings.appearance);

  useEffect(
    () =>
      context.session.subscribe((state, previousState) => {
        if (state.commitCount !== previousState.commitCount) refreshQueries(queryClient);
      }),
    [context, queryClient],
  );

  return (
    <SessionContext value={context}>
      <SessionRefresher />
      <QueryClientProvider client={queryClient}>
        <ThemeProvider appearance={appearance}>{children}</ThemeProvider>
      </QueryClientProvider>
    </SessionContext>
  );
}
