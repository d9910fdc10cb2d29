import { useEffect, useState } from 'react';
import {
  type AreaOutline,
  getNewlyFinishedIds,
  retainFinishedRoots,
} from '../../domain/outline/retainedRoots';

const RETENTION_DURATION_MS = 3000;

/**
 * Keeps each newly finished root at its position, where its tick can be seen and reversed. Every change
 * restarts the timeout, so no row moves while the user ticks several tasks.
 */
export function useRetainedRoots(outline: AreaOutline): AreaOutline {
  const [previousOutline, setPreviousOutline] = useState(outline);
  const [retainedIds, setRetainedIds] = useState<readonly string[]>([]);

  if (outline !== previousOutline) {
    setPreviousOutline(outline);
    setRetainedIds([...retainedIds, ...getNewlyFinishedIds(previousOutline, outline)]);
  }

  useEffect(() => {
    if (retainedIds.length === 0) return undefined;
    const timeoutId = setTimeout(() => setRetainedIds([]), RETENTION_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [retainedIds]);

  return retainFinishedRoots(outline, retainedIds);
}
