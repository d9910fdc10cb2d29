import { type Checklist, MAX_CHECKLIST_LINE_COUNT } from './Checklist';
import { classifyItems } from './classification/classifyItems';
import { assignDepths } from './layout/assignDepths';
import { joinWrappedRows } from './layout/joinWrappedRows';
import { resolveMarkers } from './markers/resolveMarkers';
import type { PageLayout } from './PageLayout';
import type { RowMark } from './RowMark';

/** Builds the lines that Review shows. `marks` is the result of `detectMarks`, or empty to use the text alone. */
export function buildChecklist(layout: PageLayout, marks: readonly RowMark[]): Checklist {
  const items = joinWrappedRows(classifyItems(resolveMarkers(layout.rows, marks)));
  return {
    lines: assignDepths(items.slice(0, MAX_CHECKLIST_LINE_COUNT)),
    omittedLineCount: Math.max(0, items.length - MAX_CHECKLIST_LINE_COUNT),
  };
}
