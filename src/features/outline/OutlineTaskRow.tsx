import { replaceEqualDeep } from '@tanstack/react-query';
import { memo, type ReactElement } from 'react';
import type { Area } from '../../domain/areas/Area';
import { INDENT_WIDTH } from '../../domain/outline/dragGeometry';
import { TaskRow, type TaskRowAction } from '../tasks';
import type { TaskItem } from './buildOutlineItems';
import { ExpansionToggle } from './ExpansionToggle';
import type { SetExpansion } from './useCollapsedIds';
import { useRowActions } from './useRowActions';

interface OutlineTaskRowProps {
  item: TaskItem;
  area: Area;
  setExpansion: SetExpansion;
  onOpenMenu: (item: TaskItem) => void;
}

/** Every read rebuilds every item, so only a comparison by value can skip the unchanged rows. */
function arePropsEqual(previous: OutlineTaskRowProps, next: OutlineTaskRowProps): boolean {
  return replaceEqualDeep(previous, next) === previous;
}

export const OutlineTaskRow = memo(function OutlineTaskRow({
  item,
  area,
  setExpansion,
  onOpenMenu,
}: OutlineTaskRowProps): ReactElement {
  const { task, depth, descendantCount, isExpanded } = item.row;
  const rowActions = useRowActions(item, setExpansion);
  const isParent = descendantCount > 0;

  function toggleExpansion(): void {
    setExpansion({ taskId: task.id, isExpanded: !isExpanded });
  }

  const actions: TaskRowAction[] = [
    ...(isParent ? [{ label: isExpanded ? 'Collapse' : 'Expand', onPress: toggleExpansion }] : []),
    ...rowActions.filter(({ isDisabled }) => !isDisabled),
    { label: 'More options', onPress: () => onOpenMenu(item) },
  ];

  return (
    <TaskRow
      task={task}
      area={area}
      indent={depth * INDENT_WIDTH}
      actions={actions}
      hiddenSubtaskCount={isExpanded ? 0 : descendantCount}
      trailing={
        isParent && <ExpansionToggle row={item.row} areaColour={area.colour} onPress={toggleExpansion} />
      }
    />
  );
}, arePropsEqual);
