import { undoLastWrite } from '../../services/write/undoLastWrite';
import { useToast } from '../../ui/overlays/useToast';
import { useServiceAction } from './useServiceAction';
import { useServiceContext } from './useSession';

/** Returns a function that offers Undo for the write that has just resolved, until the next write. */
export function useUndoToast(): (message: string) => void {
  const { session } = useServiceContext();
  const { showToast, hideToast } = useToast();
  const { runAction } = useServiceAction();

  return function showUndoToast(message) {
    const { undoChangeSet } = session.getState();

    function undoWrite(): void {
      // After a later write, the toast can be pressed until its removal has rendered.
      if (session.getState().undoChangeSet === undoChangeSet) runAction(undoLastWrite);
    }

    const toastId = showToast({ message, action: { label: 'Undo', onPress: undoWrite } });
    const unsubscribe = session.subscribe((state) => {
      if (state.undoChangeSet === undoChangeSet) return;
      hideToast(toastId);
      unsubscribe();
    });
  };
}
