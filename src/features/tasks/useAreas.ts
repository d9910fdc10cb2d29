import type { UseQueryResult } from '@tanstack/react-query';
import type { Area } from '../../domain/areas/Area';
import { listAreas } from '../../services/areas/areaQueries';
import { useServiceQuery } from '../session';

/** Reads the active and archived areas in display order. */
export function useAreas(): UseQueryResult<Area[]> {
  return useServiceQuery(['areas'], listAreas);
}
