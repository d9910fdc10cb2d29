import type { IsoDate } from '../dates/isoDate';
import type { MatchCandidate, MatchOption } from './MatchCandidate';

type CandidateState = 'open' | 'doneToday' | 'doneEarlier';

/** In order of preference. A tick must not complete the next occurrence of a task that was done today. */
const STATES_FOR_TICKED_LINE: CandidateState[] = ['doneToday', 'open', 'doneEarlier'];
/** An unticked line that was done on an earlier day is a new task, as on a weekly shopping list. */
const STATES_FOR_UNTICKED_LINE: CandidateState[] = ['open', 'doneToday'];

interface MatchableLine {
  isDone: boolean;
  depth: number;
  matchOptions: readonly MatchOption[];
}

interface Pairing extends MatchOption {
  lineIndex: number;
  stateRank: number;
  /** 0 when the line and the task have the same parent or both have none, otherwise 1. */
  parentRank: number;
}

/** Returns the matching task, or null, for each of `lines`. Each task matches at most one line. */
export function assignMatches(lines: readonly MatchableLine[], today: IsoDate): (MatchCandidate | null)[] {
  const pairings = listPairings(lines, today).sort(
    (first, second) =>
      first.editDistance - second.editDistance ||
      first.parentRank - second.parentRank ||
      first.stateRank - second.stateRank,
  );
  const matches = lines.map((): MatchCandidate | null => null);
  const matchedTaskIds = new Set<string>();
  for (const { lineIndex, candidate } of pairings) {
    if (matches[lineIndex] !== null || matchedTaskIds.has(candidate.id)) continue;
    matches[lineIndex] = candidate;
    matchedTaskIds.add(candidate.id);
  }
  return matches;
}

function listPairings(lines: readonly MatchableLine[], today: IsoDate): Pairing[] {
  const pairings: Pairing[] = [];
  const optionIdsByDepth: Set<string>[] = [];
  for (const [lineIndex, { isDone, depth, matchOptions }] of lines.entries()) {
    const states = isDone ? STATES_FOR_TICKED_LINE : STATES_FOR_UNTICKED_LINE;
    const ancestorOptionIds = optionIdsByDepth.slice(0, depth);
    optionIdsByDepth[depth] = new Set(matchOptions.map(({ candidate }) => candidate.id));

    for (const option of matchOptions) {
      const stateRank = states.indexOf(getCandidateState(option.candidate, today));
      const parentRank = getParentRank(option.candidate, ancestorOptionIds);
      if (stateRank >= 0 && parentRank !== null)
        pairings.push({ ...option, lineIndex, stateRank, parentRank });
    }
  }
  return pairings;
}

function getCandidateState({ status, completedDate }: MatchCandidate, today: IsoDate): CandidateState {
  if (status === 'open') return 'open';
  return completedDate === today ? 'doneToday' : 'doneEarlier';
}

/** Returns null when the line and the task are subtasks of different parents. */
function getParentRank({ parentId }: MatchCandidate, ancestorOptionIds: Set<string>[]): number | null {
  const isRootLine = ancestorOptionIds.length === 0;
  if (parentId === null) return isRootLine ? 0 : 1;
  if (isRootLine) return 1;
  return ancestorOptionIds.some((optionIds) => optionIds.has(parentId)) ? 0 : null;
}
