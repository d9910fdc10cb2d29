import type { FileChooser, Page } from '@playwright/test';
import { SAMPLE_PAGES, type SamplePageId } from '../../dev/sample-pages/samplePages';

/** Picks a sample page in the open photo library. */
export async function pickSamplePage(page: Page, pageId: SamplePageId): Promise<void> {
  await page.getByRole('button', { name: SAMPLE_PAGES[pageId].label }).tap();
}

/** Picks `file`, a path or a buffer, through the open photo library's real file picker. */
export async function pickPhotoFile(page: Page, file: Parameters<FileChooser['setFiles']>[0]): Promise<void> {
  const fileChooserPromise = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose a file…' }).tap();
  const fileChooser = await fileChooserPromise;
  await fileChooser.setFiles(file);
}
