import { randomUUID } from 'node:crypto';
import type { MatchCandidate } from '../../src/domain/rescan/MatchCandidate';
import { createMatchIndex } from '../../src/domain/rescan/matchIndex';
import { createReviewLines } from '../../src/domain/review/createReviewLines';
import type { LineContext, ReviewLine } from '../../src/domain/review/Review';
import type { ChecklistLine } from '../../src/domain/scan/Checklist';
import { createReview } from '../../src/services/scan/createReview';
import { importChecklist } from '../../src/services/scan/importChecklist';
import type { ServiceContext } from '../../src/services/ServiceContext';

/** Parses a line in which two leading spaces are one level and "[x] " is a tick. */
function parseLine(text: string): ChecklistLine {
  return {
    title: text.trim().replace('[x] ', ''),
    isDone: text.includes('[x] '),
    depth: (text.length - text.trimStart().length) / 2,
    exclusionReason: null,
  };
}

export function formatOutline(lines: readonly ReviewLine[] | null) {
  return lines?.map(({ depth, title }) => '  '.repeat(depth) + title);
}

/** Returns an open root task whose id is its title. */
export function buildCandidate(title: string, fields: Partial<MatchCandidate> = {}): MatchCandidate {
  return {
    id: title,
    title,
    areaId: 'work',
    parentId: null,
    status: 'open',
    completedDate: null,
    originalDueDate: '2027-05-11',
    dueTime: null,
    createdAt: '2027-05-11T09:00:00.000Z',
    ...fields,
  };
}

/** Returns the context of a Review on Tuesday 2027-05-11 at 21:00. */
export function buildLineContext(candidates: MatchCandidate[] = []): LineContext {
  const time = { now: new Date('2027-05-11T21:00'), today: '2027-05-11', dayStartHour: 4 };
  return { matchIndex: createMatchIndex(candidates), time, createUuid: randomUUID };
}

export function buildLines<const Texts extends string[]>(texts: Texts, context = buildLineContext()) {
  return createReviewLines(texts.map(parseLine), context) as { [Index in keyof Texts]: ReviewLine };
}

export function createTestReview(context: ServiceContext, texts: string[], preferredAreaId?: string) {
  return createReview(context, { lines: texts.map(parseLine), omittedLineCount: 0 }, preferredAreaId);
}

export async function importLines(context: ServiceContext, texts: string[]) {
  return importChecklist(context, await createTestReview(context, texts));
}

/** Imports `importCount` lists of one task each. */
export async function addTestImports(context: ServiceContext, importCount: number) {
  for (let index = 0; index < importCount; index += 1)
    await importLines(context, [`Imported task ${index + 1}`]);
}
