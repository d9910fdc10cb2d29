import { FIXTURE_EXPORT_TEXT, ignoreProgress, readBackupText } from '../../../tests/helpers/backups';
import { MAX_FILE_BYTES } from '../../domain/backup/Backup';
import { readBackup } from './readBackup';

it.each([
  ['an empty file', '', 'The file is empty'],
  ['a file of whitespace', ' \r\n', 'The file is empty'],
  ['a CSV file', 'title,date\nMilk,2027-05-11', 'not an Inktrail export'],
  ['a JSON array', '[{"title":"Milk"}]', 'not an Inktrail export'],
  ['the export of another app', '{"formatVersion":1,"tasks":[]}', 'not an Inktrail export'],
  ['a truncated file', FIXTURE_EXPORT_TEXT.slice(0, 100), 'The end of the file is missing'],
  ['a syntax error', FIXTURE_EXPORT_TEXT.replace('"areas":', '"areas"'), 'not valid JSON'],
  ['a newer format with unknown fields', '{"app":"inktrail","formatVersion":2,"items":[]}', 'newer version'],
  ['text before the export', `// My planner\n${FIXTURE_EXPORT_TEXT}`, 'not valid JSON'],
  [
    'a file saved as UTF-16',
    Buffer.from(`\uFEFF${FIXTURE_EXPORT_TEXT}`, 'utf16le').toString(),
    'not saved as UTF-8',
  ],
  ['a missing version', '{"app":"inktrail"}', 'The export has no “formatVersion”'],
  [
    'a file saved as Latin-1',
    Buffer.from(FIXTURE_EXPORT_TEXT.replace('\\u00e9', 'é'), 'latin1').toString(),
    'not saved as UTF-8',
  ],
])('refuses %s', async (_description, text, expectedMessage) => {
  await expect(readBackupText(text)).rejects.toThrow(expectedMessage);
});

it('refuses a file that is truncated after any of its lines', async () => {
  const lines = FIXTURE_EXPORT_TEXT.trim().split('\n');

  for (let lineCount = 1; lineCount < lines.length; lineCount += 1) {
    await expect(readBackupText(lines.slice(0, lineCount).join('\n'))).rejects.toThrow(/is missing|cut off/);
  }
});

it('refuses a file above the size limit without reading it', async () => {
  const readText = jest.fn();

  await expect(readBackup({ byteCount: MAX_FILE_BYTES + 1, readText }, ignoreProgress)).rejects.toThrow(
    'larger than the 100 MB',
  );
  expect(readText).not.toHaveBeenCalled();
});

it('reads a file at the size limit', async () => {
  const document = { byteCount: MAX_FILE_BYTES, readText: async () => FIXTURE_EXPORT_TEXT };

  expect((await readBackup(document, ignoreProgress)).tasks).toHaveLength(10);
});
