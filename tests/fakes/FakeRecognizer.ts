import type { RecognizedLine } from '../../src/domain/scan/RecognizedLine';
import type { Recognizer } from '../../src/platform/Recognizer';

export class FakeRecognizer implements Recognizer {
  lines: RecognizedLine[] = [];
  fault: 'throws' | 'hangs' | null = null;

  setLineTexts(texts: string[]) {
    this.lines = texts.map((text) => ({ text }));
  }

  async recognizeLines() {
    if (this.fault === 'throws') throw new Error('Text recognition failed');
    return this.fault === 'hangs' ? new Promise<never>(() => undefined) : this.lines;
  }
}
