import { MIN_CHILD_INDENT } from '../layout/spacing';
import type { PageRow } from '../PageLayout';

const BARE_NUMBER = /^(\d{1,3}) (?=\p{L})/u;

/** Turns a number that lost its dot into a marker when it fills a gap in the numbering: "1. A", "2 B", "3. C". */
export function resolveBareNumbers(rows: readonly PageRow[]): PageRow[] {
  const usedNumbers = new Set(rows.map((row) => row.listNumber));
  return rows.map((row, index) => {
    const match = row.marker ? null : BARE_NUMBER.exec(row.text);
    if (!match) return row;
    const listNumber = Number(match[1]);
    const isInSequence =
      isSiblingWithNumber(row, rows[index - 1], listNumber - 1) ||
      isSiblingWithNumber(row, rows[index + 1], listNumber + 1);
    if (!isInSequence || usedNumbers.has(listNumber)) return row;
    return { ...row, marker: 'number', listNumber, text: row.text.replace(BARE_NUMBER, '') };
  });
}

function isSiblingWithNumber(
  { geometry }: PageRow,
  otherRow: PageRow | undefined,
  listNumber: number,
): boolean {
  if (otherRow?.listNumber !== listNumber) return false;
  return (
    !geometry || !otherRow.geometry || Math.abs(geometry.left - otherRow.geometry.left) < MIN_CHILD_INDENT
  );
}
