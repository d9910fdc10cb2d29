import type { FileChooser, Page } from '@playwright/test';

/** Taps "Restore from an export" and answers the file picker with `file`. */
export async function pickExportFile(page: Page, file: Parameters<FileChooser['setFiles']>[0]) {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Restore from an export' }).tap();
  await (await fileChooser).setFiles(file);
}
