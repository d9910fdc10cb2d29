import * as v from 'valibot';
import { type Settings, SettingsSchema } from '../../domain/settings/Settings';
import { STORED_SETTINGS, writeStoredValue } from '../../repositories/storedValues';
import { getPlannerTime } from '../getPlannerTime';
import { refreshPlannerDate } from '../launch/refreshPlannerDate';
import type { ServiceContext } from '../ServiceContext';

/** Saves `edits`, then applies them to the planner date and the reminders. */
export async function updateSettings(
  context: ServiceContext,
  edits: Partial<Omit<Settings, 'dayStartChangeDate'>>,
): Promise<void> {
  const { session, storageQueue, keyValueStore } = context;
  await storageQueue.enqueue(async () => {
    const previousSettings = session.getState().settings;
    const { dayStartHour = previousSettings.dayStartHour } = edits;
    const dayStartChangeDate =
      dayStartHour === previousSettings.dayStartHour
        ? previousSettings.dayStartChangeDate
        : getPlannerTime(context).today;
    const settings = v.parse(SettingsSchema, { ...previousSettings, ...edits, dayStartChangeDate });
    await writeStoredValue(keyValueStore, STORED_SETTINGS, settings);
    session.setState({ settings });
  });
  await refreshPlannerDate(context);
}
