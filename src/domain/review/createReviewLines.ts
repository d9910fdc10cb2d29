import { assignMatches } from '../rescan/assignMatches';
import { findMatchOptions } from '../rescan/matchIndex';
import type { ChecklistLine } from '../scan/Checklist';
import type { LineContext, ReviewLine } from './Review';
import { suggestSchedule } from './suggestSchedule';

export function createReviewLines(lines: readonly ChecklistLine[], context: LineContext): ReviewLine[] {
  return updateMatches(
    lines.map((line) => createReviewLine(line, context)),
    context,
  );
}

/** Returns a line whose `match` is null until `updateMatches` assigns it. */
export function createReviewLine(line: ChecklistLine, context: LineContext): ReviewLine {
  return {
    ...line,
    ...getTitleFields(line.title, context),
    id: context.createUuid(),
    isTickedOnPaper: line.isDone,
    isExcluded: line.exclusionReason !== null,
    match: null,
    isMatchIgnored: false,
    acceptedSuggestion: null,
  };
}

/** Returns `title` with the fields that are derived from it. */
export function getTitleFields(
  title: string,
  { matchIndex, time }: LineContext,
): Pick<ReviewLine, 'title' | 'suggestion' | 'matchOptions'> {
  return {
    title,
    suggestion: suggestSchedule(title, time),
    matchOptions: findMatchOptions(matchIndex, title, time),
  };
}

/** Assigns the matches again. A line whose match is unchanged keeps its identity. */
export function updateMatches(lines: readonly ReviewLine[], { time }: LineContext): ReviewLine[] {
  const matches = assignMatches(lines, time.today);
  return lines.map((line, index) => {
    const match = matches[index] ?? null;
    return match === line.match ? line : { ...line, match };
  });
}
