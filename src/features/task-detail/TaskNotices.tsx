import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { Area } from '../../domain/areas/Area';
import { formatShortDate } from '../../domain/dates/dateLabels';
import type { Task } from '../../domain/tasks/Task';
import type { RootNavigation } from '../../navigation/routes';
import { unarchiveArea } from '../../services/areas/areaWrites';
import { Banner } from '../../ui/primitives/Banner';
import { useServiceAction, useSession } from '../session';

interface TaskNoticesProps {
  task: Task;
  area: Area;
}

/** States that the task is done, cancelled or in an archived area. */
export function TaskNotices({ task, area }: TaskNoticesProps): ReactElement {
  const navigation = useNavigation<RootNavigation>();
  const today = useSession((state) => state.today);
  const { runAction } = useServiceAction();
  const { status, completedDate, nextOccurrenceId } = task;
  const openNextAction =
    nextOccurrenceId === null
      ? undefined
      : { label: 'Open next', onPress: () => navigation.replace('TaskDetail', { taskId: nextOccurrenceId }) };
  return (
    <>
      {completedDate !== null && (
        <Banner
          icon="check-circle"
          message={
            completedDate === today
              ? 'Completed today'
              : `Completed on ${formatShortDate(completedDate, today)}`
          }
          action={openNextAction}
        />
      )}
      {status === 'cancelled' && (
        <Banner
          tone="warning"
          icon="slash"
          message={openNextAction ? 'Skipped' : 'This task is cancelled'}
          action={openNextAction}
        />
      )}
      {area.archivedAt !== null && (
        <Banner
          tone="warning"
          icon="archive"
          message={`${area.name} is archived, so this task stays off Today and sends no reminder.`}
          action={{
            label: 'Unarchive',
            onPress: () => runAction((context) => unarchiveArea(context, area.id)),
          }}
        />
      )}
    </>
  );
}
