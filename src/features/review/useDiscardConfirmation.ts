import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useDialog } from '../../ui/overlays/useDialog';
import { useDraftRegistration } from '../session';
import { useReviewState, useReviewStore } from './reviewStore';

const DISCARD_CONFIRMATION = {
  title: 'Discard this scan?',
  message: 'Your corrections will be lost. Nothing has been imported.',
};

/**
 * Asks before Close, Android back or the iOS swipe removes an edited Review.
 * Returns a function that asks the same question before `onDiscard`.
 */
export function useDiscardConfirmation(): (onDiscard: () => void) => Promise<void> {
  const navigation = useNavigation();
  const { showDiscardConfirmation } = useDialog();
  const store = useReviewStore();
  const hasUnsavedEdits = useReviewState((state) => state.hasUnsavedEdits);

  async function confirmDiscard(onDiscard: () => void): Promise<void> {
    // Reads the store, because an import navigates before the cleared flag has rendered.
    if (!store.getState().hasUnsavedEdits || (await showDiscardConfirmation(DISCARD_CONFIRMATION)))
      onDiscard();
  }

  // An unedited Review is a draft too, because its photo no longer exists.
  useDraftRegistration(true);
  usePreventRemove(
    hasUnsavedEdits,
    ({ data }) => void confirmDiscard(() => navigation.dispatch(data.action)),
  );
  return confirmDiscard;
}
