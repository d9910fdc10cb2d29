import type { Task } from '../tasks/Task';

/** A task stays a candidate for this many days after the day of its completion. */
export const COMPLETED_MATCH_WINDOW_DAYS = 7;

/** An open or recently completed task to which a scanned line may refer. */
export type MatchCandidate = Pick<
  Task,
  | 'id'
  | 'areaId'
  | 'parentId'
  | 'title'
  | 'status'
  | 'completedDate'
  | 'originalDueDate'
  | 'dueTime'
  | 'createdAt'
>;

/** A candidate whose title is similar to the text of a line. */
export interface MatchOption {
  candidate: MatchCandidate;
  editDistance: number;
}
