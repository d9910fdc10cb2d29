import * as v from 'valibot';
import { ClockTimeSchema, IsoDateSchema } from '../dates/dateSchemas';
import { MAX_DAY_START_HOUR } from '../dates/plannerDate';
import { MAX_REMINDER_OFFSET_MIN } from '../tasks/Task';

export const SettingsSchema = v.object({
  dayStartHour: v.pipe(v.number(), v.integer(), v.minValue(0), v.maxValue(MAX_DAY_START_HOUR)),
  dayStartChangeDate: v.nullable(IsoDateSchema),
  /** Preselected when a task gets a time. Null preselects no reminder. */
  defaultReminderOffsetMin: v.nullable(
    v.pipe(v.number(), v.integer(), v.minValue(0), v.maxValue(MAX_REMINDER_OFFSET_MIN)),
  ),
  /** The time from which the reminder of a task without `dueTime` counts back. */
  untimedReminderTime: ClockTimeSchema,
  appearance: v.picklist(['system', 'light', 'dark']),
});

export type Settings = v.InferOutput<typeof SettingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  dayStartHour: 4,
  dayStartChangeDate: null,
  defaultReminderOffsetMin: 0,
  untimedReminderTime: '09:00',
  appearance: 'system',
};
