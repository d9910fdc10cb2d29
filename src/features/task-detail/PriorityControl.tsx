import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { PRIORITIES } from '../../domain/tasks/Task';
import { PRIORITY_LABELS } from '../../domain/tasks/taskLabels';
import { SectionLabel } from '../../ui/primitives/SectionLabel';
import { SegmentedControl } from '../../ui/primitives/SegmentedControl';
import { spacing } from '../../ui/theme/spacing';
import { useTheme } from '../../ui/theme/useTheme';
import type { TaskEditor } from './useTaskEditor';

export function PriorityControl({ task, saveEdits }: TaskEditor): ReactElement {
  const { priorityColours } = useTheme();
  const options = PRIORITIES.map((priority) => ({
    value: priority,
    label: PRIORITY_LABELS[priority],
    colour: priority === 'none' ? undefined : priorityColours[priority],
  }));
  return (
    <View>
      <SectionLabel label="Priority" style={styles.label} />
      <SegmentedControl
        label="Priority"
        options={options}
        value={task.priority}
        onChange={(priority) => saveEdits({ priority })}
      />
    </View>
  );
}

const styles = StyleSheet.create({ label: { paddingTop: spacing.xs } });
