import type { PlannerTime } from '../dates/PlannerTime';
import { suggestSchedule } from '../review/suggestSchedule';
import { createTitleKey, type TitleKey } from './createTitleKey';
import { getTitleDistance } from './getTitleDistance';
import type { MatchCandidate, MatchOption } from './MatchCandidate';

/** The candidates with their keys, which are computed once for a whole Review. */
export type MatchIndex = readonly { candidate: MatchCandidate; key: TitleKey }[];

export function createMatchIndex(candidates: readonly MatchCandidate[]): MatchIndex {
  return candidates.map((candidate) => ({ candidate, key: createTitleKey(candidate.title) }));
}

/** Returns the candidates titled `text`, and those that `text` created with its date suggestion accepted. */
export function findMatchOptions(index: MatchIndex, text: string, time: PlannerTime): MatchOption[] {
  const options = findSimilarTitles(index, text);
  const suggestion = suggestSchedule(text, time);
  if (suggestion === null) return options;
  const scheduledOptions = findSimilarTitles(index, suggestion.title).filter(({ candidate }) =>
    hasSuggestedSchedule(candidate, text, time.dayStartHour),
  );
  return [...options, ...scheduledOptions];
}

function findSimilarTitles(index: MatchIndex, title: string): MatchOption[] {
  const titleKey = createTitleKey(title);
  const options: MatchOption[] = [];
  for (const { candidate, key } of index) {
    const editDistance = getTitleDistance(titleKey, key);
    if (editDistance !== null) options.push({ candidate, editDistance });
  }
  return options;
}

/** Parses `text` as of the creation of `candidate`, because the meaning of "tomorrow" or "at 8" changes. */
function hasSuggestedSchedule(candidate: MatchCandidate, text: string, dayStartHour: number): boolean {
  const suggestion = suggestSchedule(text, { now: new Date(candidate.createdAt), dayStartHour });
  if (suggestion === null) return false;
  const { dueDate, dueTime } = suggestion;
  return (
    (dueDate === null || dueDate === candidate.originalDueDate) &&
    (dueTime === null || dueTime === candidate.dueTime)
  );
}
