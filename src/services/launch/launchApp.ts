import { createStore } from 'zustand/vanilla';
import { getPlannerDate } from '../../domain/dates/plannerDate';
import { isEntitlementActive } from '../../domain/subscription/Entitlement';
import { createQueuedDatabase } from '../../platform/createQueuedDatabase';
import { createSerialQueue } from '../../platform/createSerialQueue';
import type { Database } from '../../platform/Database';
import type { Dependencies } from '../../platform/Dependencies';
import { selectAreas } from '../../repositories/areaRepository';
import { NewerSchemaError, prepareDatabase } from '../../repositories/migrations/prepareDatabase';
import { STORED_ENTITLEMENT, STORED_SETTINGS } from '../../repositories/storedValues';
import { getMomentumDay } from '../momentum/getMomentumDay';
import { readStoredValueOrDefault } from '../readStoredValueOrDefault';
import type { ServiceContext, SessionState } from '../ServiceContext';
import { refreshEntitlement } from '../subscription/entitlement';
import { refreshPlannerDate } from './refreshPlannerDate';

export type LaunchFailure = 'newerSchema' | 'unreadableDatabase';

export type LaunchResult = { status: 'ready'; context: ServiceContext } | { status: LaunchFailure };

/** Opens the stored data and starts the session. A database that does not open is left unchanged. */
export async function launchApp(dependencies: Dependencies): Promise<LaunchResult> {
  dependencies.temporaryFiles.deleteAllFiles().catch(dependencies.logError);
  let database: Database | undefined;
  try {
    database = createQueuedDatabase(await dependencies.openSqlConnection());
    await prepareDatabase(database);
    return { status: 'ready', context: await startSession(dependencies, database) };
  } catch (error) {
    dependencies.logError(error);
    await database?.close().catch(dependencies.logError);
    return { status: error instanceof NewerSchemaError ? 'newerSchema' : 'unreadableDatabase' };
  }
}

/** Closes the database once the running reminder reconciliation has finished with it. */
export function closeApp({ reminderQueue, database }: ServiceContext): Promise<void> {
  return reminderQueue.enqueue(() => database.close());
}

async function startSession(dependencies: Dependencies, database: Database): Promise<ServiceContext> {
  const [areas, settings, entitlement] = await Promise.all([
    database.runQuery(selectAreas),
    readStoredValueOrDefault(dependencies, STORED_SETTINGS),
    readStoredValueOrDefault(dependencies, STORED_ENTITLEMENT),
  ]);
  const now = dependencies.clock.getNow();
  const today = getPlannerDate(now, settings);
  const todayMomentum = await getMomentumDay({ database }, today);
  const session = createStore<SessionState>(() => ({
    isOnboarded: areas.length > 0,
    today,
    todayMomentum,
    settings,
    calendarPreferences: dependencies.device.getCalendarPreferences(),
    entitlement,
    isPro: isEntitlementActive(entitlement, now),
    notificationPermission: null,
    hasExactAlarmPermission: true,
    hasSchedulingFailure: false,
    commitCount: 0,
    undoChangeSet: null,
    milestones: [],
    openDraftCount: 0,
  }));
  const context: ServiceContext = {
    ...dependencies,
    database,
    session,
    reminderQueue: createSerialQueue(),
    storageQueue: createSerialQueue(),
  };
  await refreshPlannerDate(context);
  // Not awaited, so that a slow store never delays the first screen.
  void refreshEntitlement(context);
  return context;
}
