import * as v from 'valibot';
import { ValidationError } from '../ValidationError';

const MAX_QUOTED_LENGTH = 40;

/** For each list, what the user calls a row and the field by which they can find it in the file. */
const ROW_LABELS = {
  areas: { noun: 'Area', labelField: 'name' },
  tasks: { noun: 'Task', labelField: 'title' },
  awards: { noun: 'Award', labelField: 'taskId' },
  momentumDays: { noun: 'Momentum day', labelField: 'date' },
  importRecords: { noun: 'Import', labelField: 'monthKey' },
  ownedCosmetics: { noun: 'Wardrobe item', labelField: 'cosmeticId' },
  boardPositions: { noun: 'Board', labelField: 'boardId' },
};

export type ListName = keyof typeof ROW_LABELS;

/** Returns `text` on one line in quotation marks, shortened to fit a dialog. */
export function quoteText(text: string): string {
  // A code point takes up to two UTF-16 units. Slicing first keeps a huge `text` cheap.
  const characters = Array.from(text.slice(0, 2 * (MAX_QUOTED_LENGTH + 1)).replace(/\p{Cc}/gu, ' '));
  const ellipsis = characters.length > MAX_QUOTED_LENGTH ? '…' : '';
  return `“${characters.slice(0, MAX_QUOTED_LENGTH).join('')}${ellipsis}”`;
}

/** Returns, for example, `Task 3 (“Buy milk”)` for `index` 2. */
export function describeRow(listName: ListName, index: number, row: unknown): string {
  const { noun, labelField } = ROW_LABELS[listName];
  const label = v.is(v.record(v.string(), v.unknown()), row) ? row[labelField] : undefined;
  const hasLabel = typeof label === 'string' && label.trim() !== '';
  return hasLabel ? `${noun} ${index + 1} (${quoteText(label)})` : `${noun} ${index + 1}`;
}

/** Throws for the first of `rows` that fails `isValid`. `problem` completes the sentence that names it. */
export function assertEachRow<Row>(
  listName: ListName,
  rows: readonly Row[],
  problem: string,
  isValid: (row: Row) => boolean,
): void {
  const index = rows.findIndex((row) => !isValid(row));
  if (index >= 0) throw new ValidationError(`${describeRow(listName, index, rows[index])} ${problem}.`);
}

/** Throws for the first of `rows` that has the key of an earlier one. Null keys may repeat. */
export function assertUniqueKeys<Row>(
  listName: ListName,
  rows: readonly Row[],
  problem: string,
  getKey: (row: Row) => string | null,
): void {
  const previousKeys = new Set<string | null>();
  assertEachRow(listName, rows, problem, (row) => {
    const key = getKey(row);
    const isUnique = key === null || !previousKeys.has(key);
    previousKeys.add(key);
    return isUnique;
  });
}
