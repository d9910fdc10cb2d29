import { parseISO } from 'date-fns/parseISO';
import * as v from 'valibot';
import { type DevSettings, SETTING_OPTIONS } from './DevSettings';

const COUNT_SCHEMA = v.pipe(v.string(), v.digits(), v.transform(Number));

const URL_SETTINGS_SCHEMA = v.partial(
  v.strictObject(
    {
      billing: v.picklist(SETTING_OPTIONS.billing),
      purchase: v.picklist(SETTING_OPTIONS.purchase),
      cameraPermission: v.picklist(SETTING_OPTIONS.cameraPermission),
      notificationPermission: v.picklist(SETTING_OPTIONS.notificationPermission),
      exactAlarmPermission: v.picklist(SETTING_OPTIONS.exactAlarmPermission),
      cameraPage: v.picklist(SETTING_OPTIONS.cameraPage),
      recognizer: v.picklist(SETTING_OPTIONS.recognizer),
      storage: v.picklist(SETTING_OPTIONS.storage),
      panel: v.picklist(SETTING_OPTIONS.panel),
      now: v.pipe(
        v.string(),
        v.transform((text) => parseISO(text)),
        v.date('Expected an ISO 8601 time such as 2027-05-11T09:00'),
      ),
      sample: v.literal('1'),
      taskCount: COUNT_SCHEMA,
      overdueCount: COUNT_SCHEMA,
    },
    'Unknown parameter',
  ),
);

/** Returns the changes that `query` asks for. Throws when a parameter is unknown or its value is invalid. */
export function parseUrlSettings(query: string, systemTime: Date): Partial<DevSettings> {
  const result = v.safeParse(URL_SETTINGS_SCHEMA, Object.fromEntries(new URLSearchParams(query)));
  if (!result.success) throw new Error(`Invalid URL settings:\n${v.summarize(result.issues)}`);

  const { now, sample, taskCount, overdueCount, ...choices } = result.output;
  const changes: Partial<DevSettings> = choices;
  if (now) changes.clockOffsetMs = now.getTime() - systemTime.getTime();
  if (sample || taskCount !== undefined || overdueCount !== undefined) {
    changes.sampleDataRequest = { taskCount, overdueCount };
  }
  return changes;
}
