import * as v from 'valibot';
import { IsoInstantSchema } from '../domain/dates/dateSchemas';
import type { VisitsByBoardId } from '../domain/rewards/BoardVisit';
import { DEFAULT_SETTINGS, type Settings, SettingsSchema } from '../domain/settings/Settings';
import type { Entitlement } from '../domain/subscription/Entitlement';
import type { KeyValueStore } from '../platform/KeyValueStore';

/** A typed JSON value in the key-value store. */
export interface StoredValue<Value> {
  key: string;
  schema: v.GenericSchema<unknown, Value>;
  defaultValue: Value;
}

export const STORED_SETTINGS: StoredValue<Settings> = {
  key: 'settings',
  schema: SettingsSchema,
  defaultValue: DEFAULT_SETTINGS,
};

export const STORED_ENTITLEMENT: StoredValue<Entitlement | null> = {
  key: 'entitlement',
  schema: v.object({
    isPro: v.boolean(),
    expiresAt: v.nullable(IsoInstantSchema),
    lastCheckedAt: IsoInstantSchema,
  }),
  defaultValue: null,
};

export const STORED_BOARD_VISITS: StoredValue<VisitsByBoardId> = {
  key: 'boardVisits',
  schema: v.record(v.string(), v.object({ nodeIndex: v.number(), finishCount: v.number() })),
  defaultValue: {},
};

export const STORED_REMINDER_RESPONSE_IDS: StoredValue<string[]> = {
  key: 'appliedReminderResponseIds',
  schema: v.array(v.string()),
  defaultValue: [],
};

export const STORED_COLLAPSED_TASK_IDS: StoredValue<string[]> = {
  key: 'collapsedTaskIds',
  schema: v.array(v.string()),
  defaultValue: [],
};

export const STORED_LAST_IMPORT_AREA_ID: StoredValue<string | null> = {
  key: 'lastImportAreaId',
  schema: v.string(),
  defaultValue: null,
};

/** Resolves with the default when the key is missing. Rejects when its value is corrupt. */
export async function readStoredValue<Value>(
  store: KeyValueStore,
  { key, schema, defaultValue }: StoredValue<Value>,
): Promise<Value> {
  const text = await store.getItem(key);
  return text === null ? defaultValue : v.parse(schema, JSON.parse(text));
}

export function writeStoredValue<Value>(
  store: KeyValueStore,
  { key }: StoredValue<Value>,
  value: Value,
): Promise<void> {
  return store.setItem(key, JSON.stringify(value));
}
