export const MAX_CHECKLIST_LINE_COUNT = 100;

/** Why a line starts with Keep off in Review. */
export type ExclusionReason = 'heading' | 'noise';

export interface ChecklistLine {
  title: string;
  isDone: boolean;
  /** From 0 to 3, and at most one more than the depth of the previous line. */
  depth: number;
  exclusionReason: ExclusionReason | null;
}

export interface Checklist {
  lines: ChecklistLine[];
  /** The number of lines after the first `MAX_CHECKLIST_LINE_COUNT`. */
  omittedLineCount: number;
}
