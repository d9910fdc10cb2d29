import type { MatchCandidate } from '../rescan/MatchCandidate';
import { getTitleError } from '../tasks/taskValidation';
import { normalizeSingleLine } from '../text/normalizeText';
import type { ReviewLine } from './Review';

/** What Import does with a line. */
type LineOutcome = 'create' | 'complete' | 'skip';

export function getActiveMatch(line: ReviewLine): MatchCandidate | null {
  return line.isMatchIgnored ? null : line.match;
}

/** The state of the Keep toggle. A matched line is kept only when it completes its task. */
export function isLineKept(line: ReviewLine): boolean {
  if (line.isExcluded) return false;
  const match = getActiveMatch(line);
  return match === null || (line.isDone && match.status === 'open');
}

export function getLineOutcome(line: ReviewLine): LineOutcome {
  if (!isLineKept(line) || normalizeSingleLine(line.title) === '') return 'skip';
  return getActiveMatch(line) ? 'complete' : 'create';
}

export function filterByOutcome(lines: readonly ReviewLine[], outcome: LineOutcome): ReviewLine[] {
  return lines.filter((line) => getLineOutcome(line) === outcome);
}

/** Returns the user-facing message for a line that prevents the import, otherwise null. */
export function getLineError(line: ReviewLine): string | null {
  return getLineOutcome(line) === 'create' ? getTitleError(line.title) : null;
}
