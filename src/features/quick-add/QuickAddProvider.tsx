import { useState, type ReactElement, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { isAreaActive } from '../../domain/areas/areaChanges';
import { Sheet } from '../../ui/overlays/Sheet';
import { QueryFallback } from '../session';
import { useAreas } from '../tasks';
import { QuickAddSheet } from './QuickAddSheet';
import { createQuickAddStore, QuickAddStoreContext, useQuickAddStore } from './quickAddStore';

/** Holds the one Quick Add sheet. Opening it does not re-render `children`. */
export function QuickAddProvider({ children }: { children: ReactNode }): ReactElement {
  const [store] = useState(createQuickAddStore);
  return (
    <QuickAddStoreContext value={store}>
      {children}
      <QuickAddHost />
    </QuickAddStoreContext>
  );
}

function QuickAddHost(): ReactElement | null {
  const store = useQuickAddStore();
  const defaults = useStore(store, (state) => state.sheetDefaults);
  const { data: areas = [], isError } = useAreas();
  if (defaults === null) return null;

  const sheetProps = { title: 'Quick Add', onClose: () => store.setState({ sheetDefaults: null }) };
  const fallbackArea = areas.find(isAreaActive);
  if (!fallbackArea) {
    return (
      <Sheet {...sheetProps} isOpen>
        <QueryFallback isError={isError} />
      </Sheet>
    );
  }
  return <QuickAddSheet {...sheetProps} defaults={defaults} areas={areas} fallbackArea={fallbackArea} />;
}
