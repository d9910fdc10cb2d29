import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatRelativeDate } from '../../domain/dates/dateLabels';
import type { Task } from '../../domain/tasks/Task';
import { Divider } from '../../ui/primitives/Divider';
import { Icon } from '../../ui/primitives/Icon';
import { Typography } from '../../ui/primitives/Typography';
import { useAnnouncement } from '../../ui/primitives/useAnnouncement';
import { spacing } from '../../ui/theme/spacing';
import { useSession } from '../session';
import { useAreas } from '../tasks';
import { useParentTask } from './useParentTask';

export function AddedConfirmation({ task }: { task: Task }): ReactElement {
  const today = useSession((state) => state.today);
  const parent = useParentTask(task.parentId);
  const area = useAreas().data?.find(({ id }) => id === task.areaId);
  const destination = parent?.title ?? area?.name ?? 'its area';
  const dateLabel = task.dueDate === null ? 'No date' : formatRelativeDate(task.dueDate, today);
  const message = `Added to ${destination} · ${dateLabel}`;
  useAnnouncement(`${task.title}. ${message}`);
  return (
    <View>
      <View style={styles.row}>
        <Icon name="check-circle" tone="accent" />
        <View style={styles.texts}>
          <Typography variant="label" numberOfLines={1}>
            {task.title}
          </Typography>
          <Typography variant="caption" tone="secondary" numberOfLines={1} ellipsizeMode="middle">
            {message}
          </Typography>
        </View>
      </View>
      <Divider />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingBottom: spacing.md },
  texts: { flex: 1 },
});
