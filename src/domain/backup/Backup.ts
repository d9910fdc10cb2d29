import type { Area } from '../areas/Area';
import type { OwnedCosmetic } from '../cosmetics/Cosmetic';
import type { IsoInstant } from '../dates/isoDate';
import type { MomentumDay } from '../momentum/momentum';
import type { ImportRecord } from '../quota/ImportRecord';
import type { Award, Progress } from '../rewards/Progress';
import type { Settings } from '../settings/Settings';
import type { Task } from '../tasks/Task';

/** The fields that identify an export. docs/data.md describes the format. */
export const FORMAT_HEADER = { app: 'inktrail', formatVersion: 1 } as const;

export const MAX_FILE_MEGABYTES = 100;
export const MAX_FILE_BYTES = MAX_FILE_MEGABYTES * 1_000_000;

export interface BackupTask extends Task {
  /** The insertion order, by which lists sort tasks that are otherwise equal. */
  rowIndex: number;
}

export interface BackupLists {
  areas: Area[];
  tasks: BackupTask[];
  awards: Award[];
  momentumDays: MomentumDay[];
  importRecords: ImportRecord[];
  ownedCosmetics: OwnedCosmetic[];
}

/** Everything that the user owns. It holds no entitlement and no notification identifier. */
export interface Backup extends BackupLists {
  exportedAt: IsoInstant;
  settings: Settings;
  progress: Progress;
}
