import { readFileSync } from 'node:fs';
import path from 'node:path';
import { exportBackup } from '../../src/services/backup/exportBackup';
import { readBackup } from '../../src/services/backup/readBackup';
import { restoreBackup } from '../../src/services/backup/restoreBackup';
import type { ServiceContext } from '../../src/services/ServiceContext';
import type { TestContext } from './createTestContext';

export const FIXTURE_EXPORT_TEXT = readFileSync(path.join(__dirname, '../fixtures/export-v1.json'), 'utf8');

export async function ignoreProgress() {}

export async function exportText(context: TestContext) {
  const document = await exportBackup(context, ignoreProgress);
  await document.share();
  return context.documents.sharedDocuments.at(-1)?.text ?? '';
}

export function readBackupText(text: string) {
  return readBackup({ byteCount: Buffer.byteLength(text), readText: async () => text }, ignoreProgress);
}

export async function restoreText(context: ServiceContext, text: string) {
  return restoreBackup(context, await readBackupText(text), ignoreProgress);
}
