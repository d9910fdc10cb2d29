import type { ServiceContext } from '../ServiceContext';

/** Runs `operation`, then deletes the temporary file at `uri`. A failed deletion is repeated at the next launch. */
export async function deleteFileAfter<Result>(
  { temporaryFiles, logError }: ServiceContext,
  uri: string,
  operation: () => Promise<Result>,
): Promise<Result> {
  try {
    return await operation();
  } finally {
    await temporaryFiles.deleteFile(uri).catch(logError);
  }
}
