import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Area } from '../../domain/areas/Area';
import { canHaveChildren } from '../../domain/outline/canHaveChildren';
import { OUTLINE_DEPTH_MESSAGE, toPercent } from '../../domain/outline/outline';
import type { TaskDetail } from '../../services/tasks/getTaskDetail';
import { ListGroup } from '../../ui/primitives/ListGroup';
import { ListRow } from '../../ui/primitives/ListRow';
import { ProgressBar } from '../../ui/primitives/ProgressBar';
import { SectionLabel } from '../../ui/primitives/SectionLabel';
import { Typography } from '../../ui/primitives/Typography';
import { spacing } from '../../ui/theme/spacing';
import { useTheme } from '../../ui/theme/useTheme';
import { useQuickAdd } from '../quick-add';
import { TaskRow } from '../tasks';

/** The rows are not virtualized, so a long list is revealed in pages. */
const PAGE_SIZE = 10;

interface SubtaskSectionProps {
  detail: TaskDetail;
  area: Area;
}

export function SubtaskSection({ detail, area }: SubtaskSectionProps): ReactElement {
  const { task, children, progress, ancestors } = detail;
  const colour = useTheme().areaColours[area.colour].foreground;
  const { openQuickAdd } = useQuickAdd();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const hiddenCount = children.length - visibleCount;

  return (
    <View>
      {children.length > 0 && (
        <>
          <SectionLabel
            label="Subtasks"
            trailingLabel={`${toPercent(progress)}% done`}
            style={styles.label}
          />
          <ProgressBar progress={progress} colour={colour} style={styles.progress} />
        </>
      )}
      <ListGroup>
        {children.slice(0, visibleCount).map((child) => (
          <TaskRow
            key={child.task.id}
            task={child.task}
            area={area}
            hiddenSubtaskCount={child.children.length}
            trailing={
              child.children.length > 0 && (
                <Typography variant="label" weight="semibold" colour={colour} style={styles.percent}>
                  {toPercent(child.progress)}%
                </Typography>
              )
            }
          />
        ))}
        {hiddenCount > 0 && (
          <ListRow
            label="Show more"
            value={`${hiddenCount} left`}
            icon="chevron-down"
            hasChevron={false}
            onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
          />
        )}
        {canHaveChildren(ancestors.length) ? (
          <ListRow
            label="Add a subtask"
            icon="plus"
            tone="accent"
            hasChevron={false}
            onPress={() => openQuickAdd({ areaId: task.areaId, parentId: task.id })}
          />
        ) : (
          <ListRow
            label="No room for subtasks"
            subtitle={OUTLINE_DEPTH_MESSAGE}
            icon="list"
            tone="secondary"
          />
        )}
      </ListGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { paddingTop: spacing.sm },
  progress: { marginHorizontal: spacing.xs, marginBottom: spacing.md },
  percent: { paddingRight: spacing.lg },
});
