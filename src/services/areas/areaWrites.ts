import type { Area, AreaFields } from '../../domain/areas/Area';
import {
  createArchiveChange,
  createArea,
  createAreaEdit,
  createReorderChanges,
  createUnarchiveChange,
} from '../../domain/areas/areaChanges';
import { createInsertChange, type RowChange } from '../../domain/RowChange';
import { selectAreas } from '../../repositories/areaRepository';
import type { ServiceContext } from '../ServiceContext';
import { runWrite } from '../write/runWrite';

export async function addArea(context: ServiceContext, fields: AreaFields): Promise<Area> {
  const { area } = await runWrite(context, async ({ executor, createUuid }) => {
    const area = createArea(await selectAreas(executor), { ...fields, id: createUuid(), isDefault: false });
    return { area, areaChanges: [createInsertChange(area)] };
  });
  return area;
}

export function editArea(context: ServiceContext, areaId: string, edits: Partial<AreaFields>): Promise<void> {
  return changeAreas(context, (areas) => [createAreaEdit(areas, areaId, edits)]);
}

export function reorderAreas(context: ServiceContext, orderedIds: readonly string[]): Promise<void> {
  return changeAreas(context, (areas) => createReorderChanges(areas, orderedIds));
}

/** Hides the area's tasks from Today, Momentum and reminders. Refuses the last active area. */
export function archiveArea(context: ServiceContext, areaId: string): Promise<void> {
  return changeAreas(context, (areas, now) => [createArchiveChange(areas, areaId, now)]);
}

export function unarchiveArea(context: ServiceContext, areaId: string): Promise<void> {
  return changeAreas(context, (areas) => [createUnarchiveChange(areas, areaId)]);
}

async function changeAreas(
  context: ServiceContext,
  createChanges: (areas: Area[], now: Date) => RowChange<Area>[],
): Promise<void> {
  await runWrite(context, async ({ executor, now }) => ({
    areaChanges: createChanges(await selectAreas(executor), now),
  }));
}
