import type { Backup } from '../../domain/backup/Backup';
import type { ProgressListener } from '../../domain/backup/progressReporting';
import { unequipPremiumItems } from '../../domain/cosmetics/inventory';
import type { Settings } from '../../domain/settings/Settings';
import { insertBackupRows } from '../../repositories/backupRepository';
import { deleteAllRows } from '../../repositories/deleteAllRows';
import { saveImportRecords, selectImportRecords } from '../../repositories/importRecordRepository';
import { saveOwnedCosmetics } from '../../repositories/ownedCosmeticRepository';
import { STORED_SETTINGS, writeStoredValue } from '../../repositories/storedValues';
import { refreshPlannerDate } from '../launch/refreshPlannerDate';
import type { ServiceContext } from '../ServiceContext';

/**
 * Replaces all user data with a validated `backup`. A rejection means that nothing changed.
 * The rows bypass `runWrite`, which would score them with the day start that they replace.
 */
export async function restoreBackup(
  context: ServiceContext,
  backup: Backup,
  onProgress: ProgressListener,
): Promise<{ areSettingsSaved: boolean }> {
  const { database, session } = context;
  await database.runTransaction(async (executor) => {
    // This phone's imports still count, so restoring an older export does not renew the quota.
    const localImportRecords = await selectImportRecords(executor);
    await deleteAllRows(executor);
    await insertBackupRows(executor, backup, onProgress);
    await saveImportRecords(executor, localImportRecords);
    if (!session.getState().isPro) {
      await saveOwnedCosmetics(executor, unequipPremiumItems(backup.ownedCosmetics));
    }
  });

  session.setState((state) => ({
    isOnboarded: true,
    settings: backup.settings,
    undoChangeSet: null,
    milestones: [],
    commitCount: state.commitCount + 1,
  }));
  const [areSettingsSaved] = await Promise.all([
    trySaveSettings(context, backup.settings),
    refreshPlannerDate(context),
  ]);
  return { areSettingsSaved };
}

async function trySaveSettings(
  { storageQueue, keyValueStore, logError }: ServiceContext,
  settings: Settings,
): Promise<boolean> {
  try {
    await storageQueue.enqueue(() => writeStoredValue(keyValueStore, STORED_SETTINGS, settings));
    return true;
  } catch (error) {
    logError(error);
    return false;
  }
}
