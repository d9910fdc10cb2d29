import type { QuickAddDefaults } from '../../domain/quick-add/QuickAddDraft';
import { useQuickAddStore } from './quickAddStore';

interface QuickAddControls {
  /** `defaults` replaces those of the focused screen. */
  openQuickAdd: (defaults?: QuickAddDefaults) => void;
  getQuickAddDefaults: () => QuickAddDefaults;
}

export function useQuickAdd(): QuickAddControls {
  const store = useQuickAddStore();
  const getQuickAddDefaults = (): QuickAddDefaults => store.getState().screenDefaults;
  return {
    openQuickAdd: (defaults) => store.setState({ sheetDefaults: defaults ?? getQuickAddDefaults() }),
    getQuickAddDefaults,
  };
}
