import { useEffect, useReducer } from 'react';
import { saveCollapsedTaskIds } from '../../services/outline/collapsedTaskIds';
import { useServiceContext } from '../session';

interface ExpansionChange {
  taskId: string;
  isExpanded: boolean;
}

/** Referentially stable, so passing it to a row does not re-render the row. */
export type SetExpansion = (change: ExpansionChange) => void;

function applyExpansionChange(collapsedIds: readonly string[], change: ExpansionChange): readonly string[] {
  const otherIds = collapsedIds.filter((id) => id !== change.taskId);
  return change.isExpanded ? otherIds : [...otherIds, change.taskId];
}

/** Holds the ids of the collapsed parents and stores each change for the next visit. */
export function useCollapsedIds(initialIds: readonly string[]): [readonly string[], SetExpansion] {
  const context = useServiceContext();
  const [collapsedIds, setExpansion] = useReducer(applyExpansionChange, initialIds);

  useEffect(() => {
    saveCollapsedTaskIds(context, collapsedIds).catch(context.logError);
  }, [context, collapsedIds]);

  return [collapsedIds, setExpansion];
}
