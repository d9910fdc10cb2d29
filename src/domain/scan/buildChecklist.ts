import { type Checklist, MAX_CHECKLIST_LINE_COUNT } from './Checklist';
import type { PageLayout } from './PageLayout';
import type { RowMark } from './RowMark';

export function buildChecklist(layout: PageLayout, marks: readonly RowMark[]): Checklist {
  const lines = layout.rows.map((row, index) => ({
    title: row.title,
    isDone: row.isDone || marks[index] === 'ticked' || marks[index] === 'crossed',
    depth: 0,
    exclusionReason: null,
  }));
  return {
    lines: lines.slice(0, MAX_CHECKLIST_LINE_COUNT),
    omittedLineCount: Math.max(0, lines.length - MAX_CHECKLIST_LINE_COUNT),
  };
}
