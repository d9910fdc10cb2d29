import { readFileSync } from 'node:fs';
import path from 'node:path';
import type { FileChooser, Page } from '@playwright/test';

const FIXTURE_PATH = path.join(__dirname, '../../tests/fixtures/export-v1.json');

/** The fixture export, with an appearance that follows the browser's colour scheme. */
export const EXPORT_TEXT = readFileSync(FIXTURE_PATH, 'utf8').replace('"dark"', '"system"');

/** Taps "Restore from an export" and answers the file picker with `file`. */
export async function pickExportFile(page: Page, file: Parameters<FileChooser['setFiles']>[0]) {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Restore from an export' }).tap();
  await (await fileChooser).setFiles(file);
}

export function pickExportText(page: Page, text: string) {
  return pickExportFile(page, {
    name: 'inktrail.json',
    mimeType: 'application/json',
    buffer: Buffer.from(text),
  });
}
