import { useNavigation } from '@react-navigation/native';
import { type ReactElement, type ReactNode, startTransition, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Area } from '../../domain/areas/Area';
import { XP_PER_WEIGHT } from '../../domain/rewards/Progress';
import type { Task } from '../../domain/tasks/Task';
import type { RootNavigation } from '../../navigation/routes';
import { PressableBase } from '../../ui/primitives/PressableBase';
import { Typography } from '../../ui/primitives/Typography';
import { layout } from '../../ui/theme/layout';
import { radii } from '../../ui/theme/radii';
import { spacing } from '../../ui/theme/spacing';
import { useTheme } from '../../ui/theme/useTheme';
import { useSession } from '../session';
import { getMetadataItems, type MetadataOptions } from './getMetadataItems';
import { TaskCheckbox } from './TaskCheckbox';
import { TaskMetadata } from './TaskMetadata';
import { useReminderWarning } from './useReminderWarning';
import { XpLabel } from './XpLabel';

export interface TaskRowAction {
  label: string;
  onPress: () => void;
}

export interface TaskRowProps extends MetadataOptions {
  task: Task;
  area: Area;
  /** The distance by which the checkbox and text move right. */
  indent?: number;
  /** Rendered beside the pressable part, so it may be a control of its own. */
  trailing?: ReactNode;
  /** The screen-reader equivalents of the gestures that the list adds. */
  actions?: readonly TaskRowAction[];
}

/** A task in any list: a checkbox, and a title with metadata that opens Task Detail. */
export function TaskRow({
  task,
  area,
  indent = 0,
  trailing,
  actions,
  ...options
}: TaskRowProps): ReactElement {
  const { areaColours, priorityColours } = useTheme();
  const navigation = useNavigation<RootNavigation>();
  const today = useSession((state) => state.today);
  const uses24HourClock = useSession((state) => state.calendarPreferences.uses24HourClock);
  const hasReminderWarning = useReminderWarning() !== null;
  // An id instead of a flag, because a virtualized list reuses this component for other tasks.
  const [rewardedTaskId, setRewardedTaskId] = useState<string | null>(null);

  const isClosed = task.status !== 'open';
  const items = getMetadataItems(task, { ...options, area, today, uses24HourClock, hasReminderWarning });

  function openTask(): void {
    // The second tap of a double tap arrives after this screen has lost focus.
    if (navigation.isFocused()) navigation.push('TaskDetail', { taskId: task.id });
  }

  return (
    <View style={[styles.row, { paddingLeft: spacing.xs + indent }]}>
      {!isClosed && task.priority !== 'none' && (
        <View style={[styles.priorityEdge, { backgroundColor: priorityColours[task.priority] }]} />
      )}
      <TaskCheckbox
        task={task}
        colour={areaColours[area.colour].foreground}
        onCompleted={() => startTransition(() => setRewardedTaskId(task.id))}
      />
      <PressableBase
        label={[task.title, ...items.map(({ text }) => text)].join(', ')}
        accessibilityHint={items.flatMap(({ hint }) => hint ?? []).join(', ')}
        feedback="highlight"
        onPress={openTask}
        accessibilityActions={actions?.map(({ label }) => ({ name: label, label }))}
        onAccessibilityAction={({ nativeEvent }) =>
          actions?.find(({ label }) => label === nativeEvent.actionName)?.onPress()
        }
        style={styles.body}
      >
        <Typography
          variant="bodyMedium"
          tone={isClosed ? 'secondary' : 'primary'}
          numberOfLines={2}
          style={isClosed && styles.closedTitle}
        >
          {task.title}
        </Typography>
        {items.length > 0 && <TaskMetadata items={items} />}
      </PressableBase>
      {task.status === 'done' && rewardedTaskId === task.id && (
        <XpLabel xp={XP_PER_WEIGHT * task.weight} onTimeout={() => setRewardedTaskId(null)} />
      )}
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  priorityEdge: {
    position: 'absolute',
    left: 0,
    top: spacing.lg,
    bottom: spacing.lg,
    width: spacing.xs,
    borderTopRightRadius: radii.pill,
    borderBottomRightRadius: radii.pill,
  },
  body: {
    flex: 1,
    justifyContent: 'center',
    minHeight: layout.minRowHeight,
    paddingVertical: spacing.sm,
    paddingLeft: spacing.xs,
    paddingRight: spacing.lg,
  },
  closedTitle: { textDecorationLine: 'line-through' },
});
