import type { RecognizedLine } from '../../src/domain/scan/RecognizedLine';
import { generateTitle } from './generateTitle';

const LINE_FRAME = { left: 0, width: 400, height: 40 };
const ROW_PITCH = 60;

/** Returns what a recognizer would read from a plain list of `lineCount` tasks. */
export function generateRecognizedLines(lineCount: number): RecognizedLine[] {
  return Array.from({ length: lineCount }, (_, index) => ({
    text: generateTitle(index),
    frame: { ...LINE_FRAME, top: index * ROW_PITCH },
  }));
}
