import { deleteAllData } from '../../services/backup/deleteAllData';
import type { ServiceContext } from '../../services/ServiceContext';
import { useDialog } from '../../ui/overlays/useDialog';
import { useExportFlow } from './useExportFlow';

export const DELETE_FAILURE_MESSAGE = 'Your data could not be deleted, so nothing has changed. Try again.';

/** Returns a function that offers an export, confirms, and then deletes all data. */
export function useDeleteAllFlow(): (context: ServiceContext) => Promise<void> {
  const { showDialog, showConfirmation, showBlockingDialog } = useDialog();
  const runExportFlow = useExportFlow();

  async function confirmDeletion(context: ServiceContext): Promise<boolean> {
    const shouldExport = await showDialog({
      title: 'Export a copy first?',
      message: 'Once your data is deleted, only an export can bring it back.',
      actions: [
        { label: 'Export first', value: true, variant: 'primary' },
        { label: 'Keep my data', value: null },
        // Last, so that a double tap reaches Cancel in the next dialog, not its delete button.
        { label: 'Delete without exporting', value: false, variant: 'text', tone: 'danger' },
      ],
    });
    if (shouldExport === null) return false;
    if (shouldExport && !(await runExportFlow(context))) return false;

    const sentences = [
      shouldExport && 'Check first that your export was saved.',
      'This removes all your tasks, areas, history, rewards and settings for good.',
      context.session.getState().isPro && 'It does not cancel your subscription.',
    ];
    return showConfirmation({
      title: 'Delete all data?',
      message: sentences.filter(Boolean).join(' '),
      confirmLabel: 'Delete everything',
      isDestructive: true,
    });
  }

  return async function runDeleteAllFlow(context) {
    if (!(await confirmDeletion(context))) return;
    const closeDialog = showBlockingDialog({ title: 'Deleting your data', message: 'This takes a moment.' });
    const { isComplete } = await deleteAllData(context).finally(closeDialog);
    if (isComplete) return;
    await showDialog({
      title: 'Some data may remain',
      message:
        'Your tasks were deleted, but not every file or setting could be. Uninstall Inktrail to remove the rest.',
      actions: [{ label: 'Close', value: null }],
    });
  };
}
