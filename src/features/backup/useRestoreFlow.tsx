import type { Backup } from '../../domain/backup/Backup';
import { formatIsoDate } from '../../domain/dates/dateLabels';
import { toIsoDate } from '../../domain/dates/isoDate';
import { restoreBackup } from '../../services/backup/restoreBackup';
import type { ServiceContext } from '../../services/ServiceContext';
import { useDialog } from '../../ui/overlays/useDialog';
import { useToast } from '../../ui/overlays/useToast';
import { BackupSummary } from './BackupSummary';
import { useBackupPicker } from './useBackupPicker';
import { useNotificationOffer } from './useNotificationOffer';
import { useProgressDialog } from './useProgressDialog';

export const RESTORE_FAILURE_MESSAGE =
  'The restore failed, so nothing has changed. Check your free storage and try again.';

/** Returns a function that picks, confirms and restores an export, and resolves with whether it did. */
export function useRestoreFlow(): (context: ServiceContext) => Promise<boolean> {
  const { showConfirmation } = useDialog();
  const { showToast } = useToast();
  const pickBackup = useBackupPicker();
  const offerNotifications = useNotificationOffer();
  const runWithProgress = useProgressDialog();

  function confirmRestore(backup: Backup, replacesData: boolean): Promise<boolean> {
    const exportDate = formatIsoDate(toIsoDate(new Date(backup.exportedAt)), 'd MMMM yyyy');
    return showConfirmation({
      title: 'Restore this export?',
      message: replacesData
        ? `Made on ${exportDate}. It replaces everything now in Inktrail, and that cannot be undone.`
        : `Made on ${exportDate}.`,
      content: <BackupSummary backup={backup} />,
      confirmLabel: replacesData ? 'Replace my data' : 'Restore',
      isDestructive: replacesData,
    });
  }

  return async function runRestoreFlow(context) {
    const backup = await pickBackup(context);
    if (backup === null) return false;
    const { isOnboarded } = context.session.getState();
    if (!(await confirmRestore(backup, isOnboarded))) return false;

    const { areSettingsSaved } = await runWithProgress('Restoring your data', (onProgress) =>
      restoreBackup(context, backup, onProgress),
    );
    // A restore on a new phone skips the onboarding step that requests the permission.
    if (!isOnboarded) await offerNotifications(context, backup);
    showToast(
      areSettingsSaved
        ? { message: 'Your data is restored.', tone: 'success' }
        : { message: 'Your data is restored, but its settings could not be saved.', tone: 'danger' },
    );
    return true;
  };
}
