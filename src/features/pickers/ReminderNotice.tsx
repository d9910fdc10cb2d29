import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { reconcileReminders } from '../../services/reminders/reconcileReminders';
import { enableExactAlarms, enableNotifications } from '../../services/reminders/reminderPermissions';
import { Banner } from '../../ui/primitives/Banner';
import { useServiceAction, useSession } from '../session';
import { useReminderWarning } from '../tasks';

const FAILURE_MESSAGE = 'That did not work. Allow it for Inktrail in your phone’s settings.';

const NOTICES = {
  notificationsOff: {
    tone: 'warning',
    icon: 'bell-off',
    message: 'Notifications are off',
    actionLabel: 'Turn on',
    action: enableNotifications,
  },
  schedulingFailed: {
    tone: 'warning',
    icon: 'bell-off',
    message: 'Reminders could not be set',
    actionLabel: 'Try again',
    action: reconcileReminders,
  },
  inexactAlarms: {
    tone: 'info',
    icon: 'clock',
    message: 'Reminders may arrive late without exact alarms',
    actionLabel: 'Allow exact alarms',
    action: enableExactAlarms,
  },
} as const;

/** Says why reminders will not arrive on time and offers the fix. Renders nothing when they will. */
export function ReminderNotice({ style }: { style?: StyleProp<ViewStyle> }): ReactElement | null {
  const warning = useReminderWarning();
  const hasExactAlarmPermission = useSession((state) => state.hasExactAlarmPermission);
  const { runAction } = useServiceAction();
  if (warning === null && hasExactAlarmPermission) return null;

  const { actionLabel, action, ...bannerProps } = NOTICES[warning ?? 'inexactAlarms'];
  return (
    <Banner
      {...bannerProps}
      action={{ label: actionLabel, onPress: () => runAction(action, { failureMessage: FAILURE_MESSAGE }) }}
      style={style}
    />
  );
}
