import { type Backup, FORMAT_HEADER, MAX_FILE_BYTES, MAX_FILE_MEGABYTES } from '../../domain/backup/Backup';
import { divideProgress, type ProgressListener } from '../../domain/backup/progressReporting';
import { serializeBackup } from '../../domain/backup/serializeBackup';
import { validateBackup } from '../../domain/backup/validateBackup';
import { toIsoDate } from '../../domain/dates/isoDate';
import { ValidationError } from '../../domain/ValidationError';
import type { ExportDocument } from '../../platform/Documents';
import { selectBackupRows } from '../../repositories/backupRepository';
import type { ServiceContext } from '../ServiceContext';

/** Read, validate, write. */
const STEP_COUNT = 3;

/**
 * Writes all user data to a file and resolves with it, ready to share. Applies the checks of a
 * restore, and rejects with a `ValidationError` rather than return a file that would be refused.
 */
export async function exportBackup(
  context: ServiceContext,
  onProgress: ProgressListener,
): Promise<ExportDocument> {
  const startStep = divideProgress(onProgress, STEP_COUNT);
  const backup = await validateBackup(await readSnapshot(context, startStep()), startStep());
  const fileName = `${FORMAT_HEADER.app}-${toIsoDate(new Date(backup.exportedAt))}.json`;
  const document = await context.documents.createExportDocument(fileName);
  await serializeBackup(backup, createSizeLimitedWriter(document), startStep());
  return document;
}

/** Holds the database queue throughout, so no write falls between two pages. */
function readSnapshot(
  { database, clock, session }: ServiceContext,
  onProgress: ProgressListener,
): Promise<Backup> {
  return database.runQuery(async (executor) => ({
    exportedAt: clock.getNow().toISOString(),
    settings: session.getState().settings,
    ...(await selectBackupRows(executor, onProgress)),
  }));
}

function createSizeLimitedWriter(document: ExportDocument): (text: string) => Promise<void> {
  const encoder = new TextEncoder();
  let byteCount = 0;
  return async (text) => {
    byteCount += encoder.encode(text).length;
    if (byteCount > MAX_FILE_BYTES) {
      throw new ValidationError(
        `Your data is larger than the ${MAX_FILE_MEGABYTES} MB that an export can hold. Delete some old tasks or long notes, then try again.`,
      );
    }
    await document.appendText(text);
  };
}
