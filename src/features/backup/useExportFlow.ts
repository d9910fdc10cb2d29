import { ValidationError } from '../../domain/ValidationError';
import { exportBackup } from '../../services/backup/exportBackup';
import type { ServiceContext } from '../../services/ServiceContext';
import { useDialog } from '../../ui/overlays/useDialog';
import { getErrorMessage } from '../session';
import { useProgressDialog } from './useProgressDialog';

/**
 * Returns a function that writes an export and resolves with whether the share sheet opened. It
 * shows no success message, because the share sheet does not report whether the file was saved.
 */
export function useExportFlow(): (context: ServiceContext) => Promise<boolean> {
  const { showDialog } = useDialog();
  const runWithProgress = useProgressDialog();

  return async function runExportFlow(context) {
    try {
      const document = await runWithProgress('Preparing your export', (onProgress) =>
        exportBackup(context, onProgress),
      );
      await document.share();
      return true;
    } catch (error) {
      if (!(error instanceof ValidationError)) context.logError(error);
      await showDialog({
        title: 'Your data was not exported',
        message: getErrorMessage(error, 'Check your free storage and try again.'),
        actions: [{ label: 'Close', value: null }],
      });
      return false;
    }
  };
}
