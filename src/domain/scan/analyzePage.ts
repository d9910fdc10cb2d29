import type { PageLayout } from './PageLayout';
import type { RecognizedLine } from './RecognizedLine';

export function analyzePage(lines: readonly RecognizedLine[]): PageLayout {
  const rows = [...lines]
    .sort((first, second) => (first.frame?.top ?? 0) - (second.frame?.top ?? 0))
    .map(({ text }) => ({
      title: text.trim().replace(/^(☐|☑|✓|-|\[[ x]\]|\d+\.\s)\s*/i, ''),
      isDone: /^(☑|✓|\[x\])/i.test(text.trim()),
    }));
  return { rows: rows.filter((row) => row.title !== '') };
}
