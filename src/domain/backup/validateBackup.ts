import * as v from 'valibot';
import { IsoInstantSchema } from '../dates/dateSchemas';
import { SettingsSchema } from '../settings/Settings';
import { assertConsistency } from './assertConsistency';
import type { Backup, BackupTask } from './Backup';
import { parseWithSchema } from './parseWithSchema';
import { forEachPage, type ProgressListener } from './progressReporting';
import { describeRow, type ListName } from './rowErrors';
import {
  AreaSchema,
  AwardSchema,
  ImportRecordSchema,
  MomentumDaySchema,
  OwnedCosmeticSchema,
  ProgressSchema,
} from './rowSchemas';
import { TaskSchema } from './TaskSchema';

const ListSchema = v.array(v.unknown());

const SectionsSchema = v.object({
  exportedAt: IsoInstantSchema,
  settings: SettingsSchema,
  progress: v.unknown(),
  areas: ListSchema,
  tasks: ListSchema,
  awards: ListSchema,
  momentumDays: ListSchema,
  importRecords: ListSchema,
  ownedCosmetics: ListSchema,
});

/**
 * Normalizes the rows of `input` in place and returns them as a `Backup`. Rejects with a
 * `ValidationError` that names the first row that the database or the app's rules would not accept.
 */
export async function validateBackup(input: unknown, onProgress: ProgressListener): Promise<Backup> {
  const sections = parseWithSchema(SectionsSchema, input, () => 'The export');
  const backup: Backup = {
    exportedAt: sections.exportedAt,
    settings: sections.settings,
    progress: parseWithSchema(ProgressSchema, sections.progress, () => 'The adventure progress'),
    areas: parseRows('areas', AreaSchema, sections.areas),
    tasks: await parseTasks(sections.tasks, onProgress),
    awards: parseRows('awards', AwardSchema, sections.awards),
    momentumDays: parseRows('momentumDays', MomentumDaySchema, sections.momentumDays),
    importRecords: parseRows('importRecords', ImportRecordSchema, sections.importRecords),
    ownedCosmetics: parseRows('ownedCosmetics', OwnedCosmeticSchema, sections.ownedCosmetics),
  };
  assertConsistency(backup);
  return backup;
}

async function parseTasks(rows: unknown[], onProgress: ProgressListener): Promise<BackupTask[]> {
  const tasks: BackupTask[] = [];
  await forEachPage(rows, onProgress, (page, startIndex) => {
    tasks.push(...parseRows('tasks', TaskSchema, page, startIndex));
  });
  return tasks;
}

/** Assigns the parsed fields to the original rows, because a second object for each task costs over 1 KB. */
function parseRows<Row>(
  listName: ListName,
  schema: v.GenericSchema<unknown, Row>,
  rows: unknown[],
  startIndex = 0,
): Row[] {
  return rows.map((row, index) => {
    const fields = parseWithSchema(schema, row, () => describeRow(listName, startIndex + index, row));
    return Object.assign(row as object, fields);
  });
}
