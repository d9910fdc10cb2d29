import type { IsoDate } from '../dates/isoDate';
import type { PlannerTime } from '../dates/PlannerTime';
import type { MatchCandidate, MatchOption } from '../rescan/MatchCandidate';
import type { MatchIndex } from '../rescan/matchIndex';
import type { ChecklistLine } from '../scan/Checklist';
import type { ScheduleSuggestion } from './suggestSchedule';

export interface ReviewLine extends ChecklistLine {
  id: string;
  isTickedOnPaper: boolean;
  /** Set by `exclusionReason` or by the user. A match can also turn Keep off; see `isLineKept`. */
  isExcluded: boolean;
  matchOptions: readonly MatchOption[];
  match: MatchCandidate | null;
  /** The user chose a new task instead of `match`. */
  isMatchIgnored: boolean;
  suggestion: ScheduleSuggestion | null;
  acceptedSuggestion: ScheduleSuggestion | null;
}

/** What lines are created and interpreted with. It does not change during a Review. */
export interface LineContext {
  matchIndex: MatchIndex;
  time: PlannerTime;
  createUuid: () => string;
}

export interface Review {
  /** Becomes the id of the `ImportRecord`, so a Review is imported at most once. */
  id: string;
  lines: readonly ReviewLine[];
  omittedLineCount: number;
  areaId: string;
  dueDate: IsoDate | null;
  lineContext: LineContext;
}
