import { hasDraftText } from '../../domain/quick-add/draftChanges';
import { useDialog } from '../../ui/overlays/useDialog';
import { useDraftRegistration } from '../session';
import type { DraftState } from './useQuickAddDraft';
import type { QuickAddSubmission } from './useQuickAddSubmission';

/** Returns the sheet's `confirmClose`, or undefined while closing would lose nothing. */
export function useCloseConfirmation(
  { store, hasText }: DraftState,
  { failedSaves, isSaving, waitForSaves }: QuickAddSubmission,
  onKeepEditing: () => void,
): (() => Promise<boolean>) | undefined {
  const { showDiscardConfirmation } = useDialog();
  const hasUnsavedInput = hasText || isSaving || failedSaves.length > 0;
  useDraftRegistration(hasUnsavedInput);

  async function confirmClose(): Promise<boolean> {
    // The sheet stays open to show a save that fails now.
    if (!(await waitForSaves())) return false;

    const unsavedCount = failedSaves.length + (hasDraftText(store.getState()) ? 1 : 0);
    if (unsavedCount === 0) return true;

    const isConfirmed = await showDiscardConfirmation(
      unsavedCount === 1
        ? { title: 'Discard this task?', message: 'It has not been added yet.' }
        : { title: `Discard ${unsavedCount} tasks?`, message: 'They have not been added yet.' },
    );
    if (!isConfirmed) onKeepEditing();
    return isConfirmed;
  }

  return hasUnsavedInput ? confirmClose : undefined;
}
