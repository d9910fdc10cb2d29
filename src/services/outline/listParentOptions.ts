import type { Area } from '../../domain/areas/Area';
import { isAreaActive } from '../../domain/areas/areaChanges';
import { findParentCandidates, type ParentCandidate } from '../../domain/outline/findParentCandidates';
import type { OutlineNode } from '../../domain/outline/outline';
import { listAreas } from '../areas/areaQueries';
import type { ServiceContext } from '../ServiceContext';
import { getActiveOutline } from './outlineQueries';

export interface ParentOption extends ParentCandidate {
  area: Area;
}

/** Returns the valid parents of `subtree`, or of a new task, in the active areas: `firstAreaId` first. */
export async function listParentOptions(
  context: ServiceContext,
  firstAreaId: string,
  subtree?: OutlineNode,
): Promise<ParentOption[]> {
  const activeAreas = (await listAreas(context)).filter(isAreaActive);
  const orderedAreas = [
    ...activeAreas.filter((area) => area.id === firstAreaId),
    ...activeAreas.filter((area) => area.id !== firstAreaId),
  ];
  const optionsByArea = await Promise.all(
    orderedAreas.map(async (area) => {
      const candidates = findParentCandidates(await getActiveOutline(context, area.id), subtree);
      return candidates.map((candidate) => ({ ...candidate, area }));
    }),
  );
  return optionsByArea.flat();
}
