import { analyzePage } from '../../src/domain/scan/analyzePage';
import { buildChecklist } from '../../src/domain/scan/buildChecklist';
import type { RecognizedLine } from '../../src/domain/scan/RecognizedLine';
import type { RowMark } from '../../src/domain/scan/RowMark';

const LINE_HEIGHT = 40;
const ROW_PITCH = 60;
const CHARACTER_WIDTH = 20;

export function buildLine(text: string, left: number, top: number, height = LINE_HEIGHT): RecognizedLine {
  return { text, frame: { left, top, width: text.length * CHARACTER_WIDTH, height } };
}

/** Lays out `rows` as monospaced text. Two or more spaces separate the recognized lines of one row. */
export function buildPage(...rows: string[]): RecognizedLine[] {
  return rows.flatMap((row, rowIndex) =>
    [...row.matchAll(/\S+( \S+)*/g)].map((match) =>
      buildLine(match[0], match.index * CHARACTER_WIDTH, rowIndex * ROW_PITCH),
    ),
  );
}

export function parseLines(lines: RecognizedLine[], marks: RowMark[] = []) {
  return buildChecklist(analyzePage(lines), marks).lines;
}

export function parseTitles(lines: RecognizedLine[], marks: RowMark[] = []) {
  return parseLines(lines, marks).map((line) => line.title);
}
