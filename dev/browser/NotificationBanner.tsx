import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { DevButton } from '../panel/DevButton';
import { DEV_PALETTE } from '../panel/devPalette';
import { dismissReminder, notificationStore, respondToReminder } from './notificationStore';

/** Shows the most recently delivered reminder. */
export function NotificationBanner(): ReactElement | null {
  const insets = useSafeAreaInsets();
  const reminder = useStore(notificationStore, ({ deliveredReminders }) => deliveredReminders.at(-1));
  if (!reminder) return null;

  return (
    <View role="alertdialog" aria-label="Notification" style={[styles.banner, { top: insets.top }]}>
      <Text style={styles.title}>{reminder.title}</Text>
      <Text style={styles.body}>{reminder.body}</Text>
      <View style={styles.actions}>
        <DevButton label="Open" onPress={() => respondToReminder(reminder, 'open')} />
        <DevButton label="Done" onPress={() => respondToReminder(reminder, 'done')} />
        <DevButton label="Dismiss" onPress={() => dismissReminder(reminder.notificationId)} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    position: 'absolute',
    left: 8,
    right: 8,
    gap: 2,
    padding: 14,
    borderRadius: 20,
    backgroundColor: DEV_PALETTE.surface,
  },
  title: { color: DEV_PALETTE.text, fontSize: 15, fontWeight: '600' },
  body: { color: DEV_PALETTE.textSecondary, fontSize: 13 },
  actions: { flexDirection: 'row', gap: 6, marginTop: 8 },
});
