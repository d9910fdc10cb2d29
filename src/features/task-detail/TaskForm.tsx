import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Area } from '../../domain/areas/Area';
import { MAX_WEIGHT, MIN_WEIGHT } from '../../domain/tasks/Task';
import type { TaskDetail } from '../../services/tasks/getTaskDetail';
import { ListGroup } from '../../ui/primitives/ListGroup';
import { ListRow } from '../../ui/primitives/ListRow';
import { ScreenScrollView } from '../../ui/primitives/ScreenScrollView';
import { Stepper } from '../../ui/primitives/Stepper';
import { spacing } from '../../ui/theme/spacing';
import { Breadcrumb } from './Breadcrumb';
import { LocationRows } from './LocationRows';
import { PriorityControl } from './PriorityControl';
import { ReminderRow } from './ReminderRow';
import { RepeatRow } from './RepeatRow';
import { ScheduleTiles } from './ScheduleTiles';
import { SubtaskSection } from './SubtaskSection';
import { TaskFooter } from './TaskFooter';
import { TaskNotices } from './TaskNotices';
import { TaskTextEditor } from './TaskTextEditor';
import { useTaskEditor } from './useTaskEditor';

interface TaskFormProps {
  detail: TaskDetail;
  area: Area;
}

export function TaskForm({ detail, area }: TaskFormProps): ReactElement {
  const editor = useTaskEditor(detail.task);
  const { task, saveEdits } = editor;
  const repeatingAncestor = detail.ancestors.find((ancestor) => ancestor.repeatRule !== null);
  return (
    <>
      <ScreenScrollView contentContainerStyle={styles.content}>
        <View>
          <Breadcrumb area={area} ancestors={detail.ancestors} />
          <TaskTextEditor task={detail.task} area={area} />
        </View>
        <TaskNotices task={task} area={area} />
        <ScheduleTiles {...editor} />
        <SubtaskSection detail={detail} area={area} />
        <PriorityControl {...editor} />
        <ListGroup>
          <ReminderRow {...editor} />
          <RepeatRow {...editor} repeatingAncestor={repeatingAncestor} />
          <ListRow
            label="Weight"
            icon="bar-chart"
            emphasis="value"
            trailing={
              <Stepper
                label="weight"
                value={task.weight}
                min={MIN_WEIGHT}
                max={MAX_WEIGHT}
                onChange={(weight) => saveEdits({ weight })}
              />
            }
          />
          <LocationRows detail={detail} area={area} />
        </ListGroup>
      </ScreenScrollView>
      <TaskFooter task={task} hasRepeatingAncestor={repeatingAncestor !== undefined} />
    </>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.md } });
