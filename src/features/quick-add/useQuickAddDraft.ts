import { useMemo } from 'react';
import { createStore, useStore, type StoreApi } from 'zustand';
import type { Area } from '../../domain/areas/Area';
import { isAreaActive } from '../../domain/areas/areaChanges';
import { createDraft, hasDraftText } from '../../domain/quick-add/draftChanges';
import type { QuickAddDefaults, QuickAddDraft } from '../../domain/quick-add/QuickAddDraft';
import { resolveDraft, type DraftTask, type ResolvedDraft } from '../../domain/quick-add/resolveDraft';
import { useDefaultReminderOffset } from '../pickers';
import { useServiceContext, useSession } from '../session';
import { useParentDetail } from './useParentDetail';

export type DraftStore = StoreApi<QuickAddDraft>;

export interface DraftOptions {
  /** A change of any value starts a new draft. */
  defaults: QuickAddDefaults;
  /** Active and archived. */
  areas: readonly Area[];
  fallbackArea: Area;
}

export interface DraftState extends ResolvedDraft {
  /** A store, so that the text field inside the sheet's portal follows each keystroke without delay. */
  store: DraftStore;
  area: Area;
  parentTitle: string | null;
  hasText: boolean;
  /** Resolves the draft in `store`, which can be a keystroke ahead of `task`. */
  getCurrentTask: () => DraftTask;
}

export function useQuickAddDraft({ defaults, areas, fallbackArea }: DraftOptions): DraftState {
  const { clock } = useServiceContext();
  const settings = useSession((state) => state.settings);
  const defaultReminderOffsetMin = useDefaultReminderOffset();
  const { areaId, dueDate, parentId } = defaults;
  const store = useMemo(
    () => createStore(() => createDraft({ areaId, dueDate, parentId })),
    [areaId, dueDate, parentId],
  );
  const draft = useStore(store);
  const parent = useParentDetail(draft.parentId)?.task;

  function resolveInContext(currentDraft: QuickAddDraft): ResolvedDraft {
    return resolveDraft(currentDraft, {
      ...settings,
      now: clock.getNow(),
      areas: areas.filter(isAreaActive),
      fallbackAreaId: fallbackArea.id,
      parentAreaId: parent?.areaId,
      defaultReminderOffsetMin,
    });
  }

  const { task, matches } = resolveInContext(draft);
  return {
    store,
    task,
    matches,
    area: areas.find((area) => area.id === task.areaId) ?? fallbackArea,
    parentTitle: parent && task.parentId !== null ? parent.title : null,
    hasText: hasDraftText(draft),
    getCurrentTask: () => resolveInContext(store.getState()).task,
  };
}
