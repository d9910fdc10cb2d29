import type { StoreApi } from 'zustand';
import type { PermissionState } from '../../src/platform/PermissionState';
import type { SampleDataRequest } from '../sample-data/loadSampleData';
import { SAMPLE_PAGE_IDS } from '../sample-pages/samplePages';

const PERMISSION_STATES = [
  'undetermined',
  'granted',
  'denied',
  'blocked',
] as const satisfies PermissionState[];

/** The allowed values of each multiple-choice setting. */
export const SETTING_OPTIONS = {
  billing: ['free', 'active', 'expired', 'slow', 'hangs', 'failing'],
  purchase: ['purchased', 'pending', 'cancelled'],
  cameraPermission: PERMISSION_STATES,
  notificationPermission: PERMISSION_STATES,
  exactAlarmPermission: ['granted', 'denied'],
  cameraPage: SAMPLE_PAGE_IDS,
  recognizer: ['real', '100-lines', 'no-text', 'throws', 'hangs'],
  storage: ['working', 'writes-fail', 'reads-fail', 'reads-hang', 'open-fails'],
  panel: ['visible', 'hidden'],
} as const;

export type ChoiceSettingName = keyof typeof SETTING_OPTIONS;

type ChoiceSettings = { [Name in ChoiceSettingName]: (typeof SETTING_OPTIONS)[Name][number] };

export interface DevSettings extends ChoiceSettings {
  /** Added to the system time. */
  clockOffsetMs: number;
  /** The plan that renews while `billing` is `active`. */
  planId: string;
  /** Sample data to load at the next launch, before `App` opens the database. */
  sampleDataRequest: SampleDataRequest | null;
}

export const DEFAULT_DEV_SETTINGS: DevSettings = {
  billing: 'free',
  purchase: 'purchased',
  cameraPermission: 'undetermined',
  notificationPermission: 'undetermined',
  exactAlarmPermission: 'granted',
  cameraPage: 'list',
  recognizer: 'real',
  storage: 'working',
  panel: 'visible',
  clockOffsetMs: 0,
  planId: 'monthly',
  sampleDataRequest: null,
};

export type DevSettingsStore = StoreApi<DevSettings>;
