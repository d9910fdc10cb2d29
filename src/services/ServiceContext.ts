import type { StoreApi } from 'zustand/vanilla';
import type { Area } from '../domain/areas/Area';
import type { IsoDate } from '../domain/dates/isoDate';
import type { MomentumDay } from '../domain/momentum/momentum';
import type { Milestone } from '../domain/rewards/Progress';
import type { RowChange } from '../domain/RowChange';
import type { Settings } from '../domain/settings/Settings';
import type { Entitlement } from '../domain/subscription/Entitlement';
import type { TaskChange } from '../domain/tasks/TaskChange';
import type { SerialQueue } from '../platform/createSerialQueue';
import type { Database } from '../platform/Database';
import type { Dependencies } from '../platform/Dependencies';
import type { CalendarPreferences } from '../platform/Device';
import type { PermissionState } from '../platform/PermissionState';

/** The task and area rows that one write changed. A row appears at most once. */
export interface ChangeSet {
  taskChanges: TaskChange[];
  areaChanges: RowChange<Area>[];
}

/** What screens read synchronously. Tasks, areas and progress live only in the database. */
export interface SessionState {
  isOnboarded: boolean;
  today: IsoDate;
  /** The stored score of `today`. Each commit publishes it, so the ring waits for no read. */
  todayMomentum: MomentumDay;
  settings: Settings;
  calendarPreferences: CalendarPreferences;
  entitlement: Entitlement | null;
  isPro: boolean;
  /** Null until the first reminder reconciliation has read it. */
  notificationPermission: PermissionState | null;
  hasExactAlarmPermission: boolean;
  hasSchedulingFailure: boolean;
  /** Increases with each commit. Queries refetch when it changes. */
  commitCount: number;
  /** The changes that `undoLastWrite` reverses. */
  undoChangeSet: ChangeSet | null;
  /** The milestones that the latest commit reached. */
  milestones: Milestone[];
  /** The number of forms that hold unsaved input. The app does not reload while there is one. */
  openDraftCount: number;
}

/** The first parameter of every service. */
export interface ServiceContext extends Dependencies {
  database: Database;
  session: StoreApi<SessionState>;
  /** Serializes reminder reconciliation. */
  reminderQueue: SerialQueue;
  /** Serializes changes to the key-value store. */
  storageQueue: SerialQueue;
}
