import type { RecognizedLine } from '../../src/domain/scan/RecognizedLine';
import type { Recognizer } from '../../src/platform/Recognizer';

export class FakeRecognizer implements Recognizer {
  lines: RecognizedLine[] = [];

  setLineTexts(texts: string[]) {
    this.lines = texts.map((text) => ({ text }));
  }

  async recognizeLines() {
    return this.lines;
  }
}
