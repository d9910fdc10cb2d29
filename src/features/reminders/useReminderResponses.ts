import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import type { RootNavigation } from '../../navigation/routes';
import type { ReminderResponse } from '../../platform/Notifications';
import { completeFromReminder } from '../../services/reminders/completeFromReminder';
import { useToast } from '../../ui/overlays/useToast';
import { getErrorMessage, useServiceContext, useUndoToast } from '../session';
import { openTaskDetail } from '../task-detail';

/** Opens the task of a tapped reminder and applies its Done action, from a cold start too. */
export function useReminderResponses(): void {
  const context = useServiceContext();
  const navigation = useNavigation<RootNavigation>();
  const { showToast } = useToast();
  const showUndoToast = useUndoToast();

  const handleResponse = useEffectEvent((response: ReminderResponse) => {
    if (response.action === 'open') {
      openTaskDetail(navigation, response.taskId);
      return;
    }
    completeFromReminder(context, response).then(
      (task) => {
        if (task) showUndoToast(`Completed “${task.title}”`);
      },
      (error: unknown) => showToast({ message: getErrorMessage(error), tone: 'danger' }),
    );
  });

  useEffect(
    () => context.notifications.subscribeToResponses((response) => handleResponse(response)),
    [context],
  );
}
