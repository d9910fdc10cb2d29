import type { Backup } from '../../domain/backup/Backup';
import { ValidationError } from '../../domain/ValidationError';
import { readBackup } from '../../services/backup/readBackup';
import type { ServiceContext } from '../../services/ServiceContext';
import { useDialog } from '../../ui/overlays/useDialog';
import { getErrorMessage } from '../session';
import { useProgressDialog } from './useProgressDialog';

const READ_FAILURE_MESSAGE =
  'It could not be read. Check that it is an Inktrail export and is saved on this phone.';

/** Returns a function that asks for a file until one is a valid export, or resolves with null on cancellation. */
export function useBackupPicker(): (context: ServiceContext) => Promise<Backup | null> {
  const { showConfirmation } = useDialog();
  const runWithProgress = useProgressDialog();

  async function pickBackup(context: ServiceContext): Promise<Backup | null> {
    const document = await context.documents.pickDocument();
    if (document === null) return null;
    try {
      return await runWithProgress('Checking the file', (onProgress) => readBackup(document, onProgress));
    } catch (error) {
      if (!(error instanceof ValidationError)) context.logError(error);
      const shouldRetry = await showConfirmation({
        title: 'Cannot restore this file',
        message: getErrorMessage(error, READ_FAILURE_MESSAGE),
        confirmLabel: 'Choose another file',
      });
      return shouldRetry ? pickBackup(context) : null;
    }
  }

  return pickBackup;
}
