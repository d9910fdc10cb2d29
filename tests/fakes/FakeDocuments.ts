import type { Documents, PickedDocument } from '../../src/platform/Documents';
import type { FakeTemporaryFiles } from './FakeTemporaryFiles';

export class FakeDocuments implements Documents {
  readonly sharedDocuments: { fileName: string; text: string }[] = [];
  /** What the file picker returns. Null is a cancellation. */
  pickedDocument: PickedDocument | null = null;

  constructor(private readonly temporaryFiles: FakeTemporaryFiles) {}

  setPickedText(text: string) {
    this.pickedDocument = { byteCount: Buffer.byteLength(text), readText: async () => text };
  }

  async createExportDocument(fileName: string) {
    this.temporaryFiles.createFile();
    const chunks: string[] = [];
    return {
      appendText: async (text: string) => {
        chunks.push(text);
      },
      share: async () => {
        this.sharedDocuments.push({ fileName, text: chunks.join('') });
      },
    };
  }

  async pickDocument() {
    return this.pickedDocument;
  }
}
