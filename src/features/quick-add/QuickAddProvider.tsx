import { useState, type ReactElement, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { isAreaActive } from '../../domain/areas/areaChanges';
import type { QuickAddDefaults } from '../../domain/quick-add/QuickAddDraft';
import { Sheet } from '../../ui/overlays/Sheet';
import { QueryFallback, useQueryIdleCallback } from '../session';
import { useAreas } from '../tasks';
import { QuickAddSheet } from './QuickAddSheet';
import { createQuickAddStore, QuickAddStoreContext, useQuickAddStore } from './quickAddStore';

/** Longer than the closing animation of the previous sheet. */
const PRELOAD_DELAY_MS = 400;

/** Holds the one Quick Add sheet. Opening it does not re-render `children`. */
export function QuickAddProvider({ children }: { children: ReactNode }): ReactElement {
  const [store] = useState(createQuickAddStore);
  const closeCount = useStore(store, (state) => state.closeCount);
  return (
    <QuickAddStoreContext value={store}>
      {children}
      <QuickAddHost key={closeCount} />
    </QuickAddStoreContext>
  );
}

/** The sheet for one opening. It preloads with the defaults of the screen that is focused at that time. */
function QuickAddHost(): ReactElement | null {
  const store = useQuickAddStore();
  const sheetDefaults = useStore(store, (state) => state.sheetDefaults);
  const [preloadDefaults, setPreloadDefaults] = useState<QuickAddDefaults | null>(null);
  const { data: areas = [], isError } = useAreas();
  useQueryIdleCallback(() => setPreloadDefaults(store.getState().screenDefaults), PRELOAD_DELAY_MS);

  const defaults = sheetDefaults ?? preloadDefaults;
  if (defaults === null) return null;

  function closeSheet(): void {
    store.setState(({ closeCount }) => ({ sheetDefaults: null, closeCount: closeCount + 1 }));
  }

  const sheetProps = { title: 'Quick Add', isOpen: sheetDefaults !== null, onClose: closeSheet };
  const fallbackArea = areas.find(isAreaActive);
  if (!fallbackArea) {
    return (
      <Sheet {...sheetProps}>
        <QueryFallback isError={isError} />
      </Sheet>
    );
  }
  return <QuickAddSheet {...sheetProps} defaults={defaults} areas={areas} fallbackArea={fallbackArea} />;
}
