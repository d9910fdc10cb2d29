import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Task } from '../../domain/tasks/Task';
import { Icon } from '../../ui/primitives/Icon';
import { Typography } from '../../ui/primitives/Typography';
import { createThemedStyles } from '../../ui/theme/createThemedStyles';
import { radii } from '../../ui/theme/radii';
import { spacing } from '../../ui/theme/spacing';
import { useTheme } from '../../ui/theme/useTheme';

/** Keeps an empty line as high as a filled one at every text size, so adjacent cards align. */
const NO_BREAK_SPACE = '\u00A0';
const NO_TASKS_TEXT = 'Nothing to do';

export function formatNextTasks(tasks: readonly Task[]): string {
  return tasks.length === 0 ? NO_TASKS_TEXT : tasks.map(({ title }) => title).join(', ');
}

export function NextTasksPreview({ tasks }: { tasks: readonly Task[] }): ReactElement {
  const styles = useStyles();
  const [firstTask, secondTask] = tasks;
  return (
    <View style={styles.preview}>
      <PreviewLine task={firstTask} placeholder={NO_TASKS_TEXT} />
      <PreviewLine task={secondTask} placeholder={NO_BREAK_SPACE} />
    </View>
  );
}

function PreviewLine({ task, placeholder }: { task: Task | undefined; placeholder: string }): ReactElement {
  const styles = useStyles();
  const { colours } = useTheme();
  return (
    <View style={styles.line}>
      {task && <Icon name="circle" size="xs" colour={colours.paperTextSecondary} />}
      <Typography
        variant="footnote"
        colour={task ? colours.paperText : colours.paperTextSecondary}
        numberOfLines={1}
        style={styles.title}
      >
        {task?.title ?? placeholder}
      </Typography>
    </View>
  );
}

const useStyles = createThemedStyles(({ colours }) => ({
  preview: {
    gap: spacing.xs,
    paddingTop: spacing.md,
    paddingBottom: spacing.xxxl,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.sm,
    backgroundColor: colours.paper,
    transform: [{ rotate: '-1.5deg' }],
  },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  title: { flex: 1 },
}));
