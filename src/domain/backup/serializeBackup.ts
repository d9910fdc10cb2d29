import { getAvatarPosition } from '../rewards/boardProgress';
import { getLevel } from '../rewards/Progress';
import { type Backup, FORMAT_HEADER } from './Backup';
import { forEachPage, type ProgressListener } from './progressReporting';

/** Passes the JSON of `backup` to `appendText` one page at a time, with one row on each line. */
export async function serializeBackup(
  { exportedAt, settings, progress, ...lists }: Backup,
  appendText: (text: string) => Promise<void>,
  onProgress: ProgressListener,
): Promise<void> {
  const { nodeIndex } = getAvatarPosition(progress, progress.activeBoardId);
  const level = getLevel(progress.xp);
  const header = { ...FORMAT_HEADER, exportedAt, settings, progress: { ...progress, level, nodeIndex } };
  const headerLines = Object.entries(header).map(([name, value]) => `"${name}":${toJson(value)}`);
  await appendText(`{\n${headerLines.join(',\n')}`);

  const totalRowCount = Object.values(lists).reduce((sum, rows) => sum + rows.length, 0);
  let writtenRowCount = 0;
  for (const [name, rows] of Object.entries<readonly object[]>(lists)) {
    const onListProgress: ProgressListener = (fraction) =>
      onProgress((writtenRowCount + fraction * rows.length) / totalRowCount);
    await appendText(`,\n"${name}":[`);
    await forEachPage(rows, onListProgress, (page, startIndex) =>
      appendText(`${startIndex === 0 ? '' : ','}\n${page.map(toJson).join(',\n')}`),
    );
    await appendText('\n]');
    writtenRowCount += rows.length;
  }
  await appendText('\n}\n');
}

/** Returns ASCII only: one wider character would double the memory that the file takes as a string. */
function toJson(value: unknown): string {
  return JSON.stringify(value).replace(/[^ -~]/g, escapeCodeUnit);
}

function escapeCodeUnit(codeUnit: string): string {
  return `\\u${codeUnit.charCodeAt(0).toString(16).padStart(4, '0')}`;
}
