import type { Documents, ExportDocument } from '../../src/platform/Documents';
import { createTemporaryFile } from './browserTemporaryFiles';

function createDownload(fileName: string): ExportDocument {
  const chunks: string[] = [];
  return {
    appendText(text) {
      chunks.push(text);
      return Promise.resolve();
    },
    share() {
      const link = document.createElement('a');
      link.href = createTemporaryFile(new Blob(chunks, { type: 'application/json' }));
      link.download = fileName;
      link.click();
      return Promise.resolve();
    },
  };
}

function pickFile(): Promise<File | undefined> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.addEventListener('change', () => resolve(input.files?.[0]));
    input.addEventListener('cancel', () => resolve(undefined));
    input.click();
  });
}

/** Shares a document as a download and picks one with a file input. */
export const browserDocuments: Documents = {
  createExportDocument: (fileName) => Promise.resolve(createDownload(fileName)),
  async pickDocument() {
    const file = await pickFile();
    return file ? { byteCount: file.size, readText: () => file.text() } : null;
  },
};
