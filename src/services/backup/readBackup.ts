import { type Backup, MAX_FILE_BYTES, MAX_FILE_MEGABYTES } from '../../domain/backup/Backup';
import { parseExportText } from '../../domain/backup/parseExportText';
import type { ProgressListener } from '../../domain/backup/progressReporting';
import { validateBackup } from '../../domain/backup/validateBackup';
import { ValidationError } from '../../domain/ValidationError';
import type { PickedDocument } from '../../platform/Documents';

/** Reads and validates an export. Rejects with a `ValidationError` that names the cause of a refusal. */
export async function readBackup(document: PickedDocument, onProgress: ProgressListener): Promise<Backup> {
  if (document.byteCount > MAX_FILE_BYTES) {
    throw new ValidationError(
      `The file is larger than the ${MAX_FILE_MEGABYTES} MB that an export can hold.`,
    );
  }
  // No variable holds the text, so its memory can be freed during validation.
  const value = await document.readText().then(parseExportText);
  return validateBackup(value, onProgress);
}
