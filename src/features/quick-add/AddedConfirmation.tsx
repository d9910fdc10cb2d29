import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatRelativeDate } from '../../domain/dates/dateLabels';
import { canHaveChildren } from '../../domain/outline/canHaveChildren';
import type { Task } from '../../domain/tasks/Task';
import { Button } from '../../ui/primitives/Button';
import { Divider } from '../../ui/primitives/Divider';
import { Icon } from '../../ui/primitives/Icon';
import { Typography } from '../../ui/primitives/Typography';
import { useAnnouncement } from '../../ui/primitives/useAnnouncement';
import { layout } from '../../ui/theme/layout';
import { spacing } from '../../ui/theme/spacing';
import { useSession } from '../session';
import { useAreas } from '../tasks';
import { useParentDetail } from './useParentDetail';

interface AddedConfirmationProps {
  task: Task;
  /** Omit when `task` is already the parent of the draft. */
  onAddSubtask?: () => void;
}

export function AddedConfirmation({ task, onAddSubtask }: AddedConfirmationProps): ReactElement {
  const today = useSession((state) => state.today);
  const parent = useParentDetail(task.parentId);
  const depth = parent ? parent.ancestors.length + 1 : 0;
  const area = useAreas().data?.find(({ id }) => id === task.areaId);
  const destination = parent?.task.title ?? area?.name ?? 'its area';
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
          <Typography variant="caption" tone="secondary" numberOfLines={2}>
            {message}
          </Typography>
        </View>
        {onAddSubtask && canHaveChildren(depth) && (
          <Button
            label="Subtask"
            aria-label={`Add a subtask to ${task.title}`}
            icon="plus"
            variant="text"
            size="small"
            onPress={onAddSubtask}
            style={styles.button}
          />
        )}
      </View>
      <Divider />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: layout.minTouchTarget,
    marginBottom: spacing.sm,
  },
  texts: { flex: 1 },
  button: { marginHorizontal: -spacing.sm },
});
