import { useState } from 'react';
import { flattenOutline, type OutlineRow } from '../../domain/outline/flattenOutline';
import type { AreaOutline } from '../../domain/outline/retainedRoots';
import { getAreaOutline } from '../../services/outline/getAreaOutline';
import { useServiceQuery } from '../session';
import { useRetainedRoots } from './useRetainedRoots';

const COMPLETED_PAGE_SIZE = 30;
const EMPTY_OUTLINE: AreaOutline = { activeRoots: [], finishedRoots: [], finishedCount: 0 };

export interface CompletedSection {
  rootCount: number;
  isExpanded: boolean;
  /** Empty while the section is collapsed. */
  rows: OutlineRow[];
}

export interface OutlineRows {
  status: 'pending' | 'error' | 'success';
  activeRows: OutlineRow[];
  completed: CompletedSection;
  toggleCompleted: () => void;
  /** Repeated calls request the same page until it has loaded. */
  loadNextPage: () => void;
  /** Resolves when the next render will show the latest commit. */
  waitForRefetch: () => Promise<unknown>;
}

export function useOutlineRows(areaId: string, collapsedIds: readonly string[]): OutlineRows {
  const [isExpanded, setIsExpanded] = useState(false);
  const [limit, setLimit] = useState(COMPLETED_PAGE_SIZE);
  const { status, data, refetch } = useServiceQuery(['areaOutline', areaId, limit], (context) =>
    getAreaOutline(context, areaId, limit),
  );
  const { activeRoots, finishedRoots, finishedCount } = useRetainedRoots(data ?? EMPTY_OUTLINE);
  const collapsedIdSet = new Set(collapsedIds);

  function loadNextPage(): void {
    if (isExpanded && finishedRoots.length < finishedCount)
      setLimit(finishedRoots.length + COMPLETED_PAGE_SIZE);
  }

  return {
    status,
    activeRows: flattenOutline(activeRoots, collapsedIdSet),
    completed: {
      rootCount: finishedCount,
      isExpanded,
      rows: isExpanded ? flattenOutline(finishedRoots, collapsedIdSet) : [],
    },
    toggleCompleted: () => setIsExpanded(!isExpanded),
    loadNextPage,
    waitForRefetch: () => refetch({ cancelRefetch: false }),
  };
}
