import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef } from 'react';
import { useDialog } from '../../ui/overlays/useDialog';
import type { TextDraft } from './useTextDraft';

/** Saves `drafts` before the screen is removed, and asks before discarding one that cannot be saved. */
export function useSaveBeforeRemove(drafts: readonly TextDraft[]): void {
  const navigation = useNavigation();
  const { showDiscardConfirmation } = useDialog();
  const isPendingRef = useRef(false);

  /** Resolves with false when the user chooses to keep editing. */
  async function saveOrDiscardDrafts(): Promise<boolean> {
    const errors = await Promise.all(drafts.map((draft) => draft.saveText()));
    const unsavedFields = drafts.filter((_, index) => errors[index] !== null).map(({ field }) => field);
    if (unsavedFields.length === 0) return true;
    return showDiscardConfirmation({
      title: 'Discard your changes?',
      message: [`The ${unsavedFields.join(' and ')} did not save.`, ...new Set(errors)]
        .filter(Boolean)
        .join(' '),
    });
  }

  async function removeScreen(action: NavigationAction): Promise<void> {
    // A second press of Back during the save would otherwise also remove the screen below.
    if (isPendingRef.current) return;
    isPendingRef.current = true;
    const canRemove = await saveOrDiscardDrafts();
    isPendingRef.current = false;
    if (canRemove) navigation.dispatch(action);
  }

  usePreventRemove(
    drafts.some((draft) => draft.isUnsaved),
    ({ data }) => void removeScreen(data.action),
  );
}
