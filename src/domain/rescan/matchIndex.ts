import type { PlannerTime } from '../dates/PlannerTime';
import { suggestSchedule } from '../review/suggestSchedule';
import { areMasksSimilar } from './characterMask';
import { createTitleKey, type TitleKey } from './createTitleKey';
import { getTitleDistance } from './getTitleDistance';
import type { MatchCandidate, MatchOption } from './MatchCandidate';

/** The possible differences in character count between a stored title and its misreading. */
const LENGTH_DIFFERENCES = [0, 1, -1, 2, -2];

interface IndexEntry {
  candidate: MatchCandidate;
  key: TitleKey;
}

/** The candidates by the length of their key's text. It is computed once for a whole Review. */
export type MatchIndex = ReadonlyMap<number, readonly IndexEntry[]>;

export function createMatchIndex(candidates: readonly MatchCandidate[]): MatchIndex {
  const index = new Map<number, IndexEntry[]>();
  for (const candidate of candidates) {
    const key = createTitleKey(candidate.title);
    const entries = index.get(key.text.length) ?? [];
    entries.push({ candidate, key });
    index.set(key.text.length, entries);
  }
  return index;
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
  for (const lengthDifference of LENGTH_DIFFERENCES) {
    for (const { candidate, key } of index.get(titleKey.text.length + lengthDifference) ?? []) {
      if (!areMasksSimilar(titleKey.characterMask, key.characterMask)) continue;
      const editDistance = getTitleDistance(titleKey, key);
      if (editDistance !== null) options.push({ candidate, editDistance });
    }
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
