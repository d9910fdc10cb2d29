import { useState, type ReactElement } from 'react';
import type { Area } from '../../domain/areas/Area';
import type { Task } from '../../domain/tasks/Task';
import type { TaskDetail } from '../../services/tasks/getTaskDetail';
import { moveTask } from '../../services/tasks/moveTask';
import { Divider } from '../../ui/primitives/Divider';
import { ListRow } from '../../ui/primitives/ListRow';
import { layout } from '../../ui/theme/layout';
import { AreaPicker, ParentPicker } from '../pickers';
import { useServiceAction, useUndoToast } from '../session';

interface LocationRowsProps {
  detail: TaskDetail;
  area: Area;
}

/** The area and parent rows. Changing either moves the task with its subtasks. */
export function LocationRows({ detail, area }: LocationRowsProps): ReactElement {
  const { task, ancestors } = detail;
  const [openPicker, setOpenPicker] = useState<'area' | 'parent' | null>(null);
  const { runAction } = useServiceAction();
  const showUndoToast = useUndoToast();
  const closePicker = (): void => setOpenPicker(null);

  function moveSubtree(areaId: string, parentId: string | null): void {
    runAction(async (context) => {
      await moveTask(context, task.id, { areaId, parentId, position: 'last' });
      showUndoToast('Task moved');
    });
  }

  function changeArea(areaId: string): void {
    if (areaId !== task.areaId) moveSubtree(areaId, null);
  }

  function changeParent(parent: Task | null): void {
    const parentId = parent?.id ?? null;
    if (parentId !== task.parentId) moveSubtree(parent?.areaId ?? task.areaId, parentId);
  }

  return (
    <>
      <ListRow
        label="Area"
        icon="folder"
        emphasis="value"
        value={area.name}
        hasChevron={false}
        onPress={() => setOpenPicker('area')}
      />
      <Divider inset={layout.dividerInset} />
      <ListRow
        label="Parent"
        icon="corner-down-right"
        emphasis="value"
        value={ancestors.at(-1)?.title ?? 'None'}
        hasChevron={false}
        onPress={() => setOpenPicker('parent')}
      />
      <AreaPicker
        isOpen={openPicker === 'area'}
        onClose={closePicker}
        value={task.areaId}
        onChange={changeArea}
      />
      <ParentPicker
        isOpen={openPicker === 'parent'}
        onClose={closePicker}
        value={task.parentId}
        areaId={task.areaId}
        subtree={detail}
        onChange={changeParent}
      />
    </>
  );
}
