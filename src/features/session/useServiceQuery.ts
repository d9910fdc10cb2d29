import { keepPreviousData, type QueryKey, useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { ServiceContext } from '../../services/ServiceContext';
import { useIsScreenFocused } from '../../ui/primitives/useIsScreenFocused';
import { useServiceContext } from './useSession';

/**
 * Reads through a service, and again after each commit. A hidden screen reads again only when it is shown.
 * `queryKey` must hold every value that `readData` uses; while a new key loads, the previous data stays.
 */
export function useServiceQuery<Data>(
  queryKey: QueryKey,
  readData: (context: ServiceContext) => Promise<Data>,
): UseQueryResult<Data> {
  const context = useServiceContext();
  const isFocused = useIsScreenFocused();
  return useQuery({
    queryKey,
    queryFn: () => readData(context),
    enabled: (query) => isFocused || query.state.status === 'pending',
    placeholderData: keepPreviousData,
  });
}
