import { useEffect } from 'react';
import type { QuickAddDefaults } from '../../domain/quick-add/QuickAddDraft';
import { useIsScreenFocused } from '../../ui/primitives/useIsScreenFocused';
import { useQuickAddStore } from './quickAddStore';

/** Sets the defaults of Quick Add while the calling screen is focused. */
export function useQuickAddDefaults({ areaId, dueDate, parentId }: QuickAddDefaults): void {
  const store = useQuickAddStore();
  const isFocused = useIsScreenFocused();

  useEffect(() => {
    if (!isFocused) return undefined;
    const screenDefaults = { areaId, dueDate, parentId };
    store.setState({ screenDefaults });
    return () => {
      // The next screen may already have set its own.
      if (store.getState().screenDefaults === screenDefaults) store.setState({ screenDefaults: {} });
    };
  }, [store, isFocused, areaId, dueDate, parentId]);
}
