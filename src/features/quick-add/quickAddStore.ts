import { createContext, use } from 'react';
import { createStore, type StoreApi } from 'zustand';
import type { QuickAddDefaults } from '../../domain/quick-add/QuickAddDraft';

interface QuickAddState {
  /** The defaults of the focused screen. */
  screenDefaults: QuickAddDefaults;
  /** The defaults with which the sheet was opened, or null while it is closed. */
  sheetDefaults: QuickAddDefaults | null;
  closeCount: number;
}

export const QuickAddStoreContext = createContext<StoreApi<QuickAddState> | null>(null);

export function createQuickAddStore(): StoreApi<QuickAddState> {
  return createStore<QuickAddState>(() => ({ screenDefaults: {}, sheetDefaults: null, closeCount: 0 }));
}

/** Returns the store without subscribing to it. */
export function useQuickAddStore(): StoreApi<QuickAddState> {
  const store = use(QuickAddStoreContext);
  if (store === null) throw new Error('useQuickAddStore must be called inside QuickAddProvider');
  return store;
}
