import { createUpdateChange, type RowChange } from '../RowChange';
import { normalizeSingleLine } from '../text/normalizeText';
import { assertNoError, ValidationError } from '../ValidationError';
import type { Area, AreaFields } from './Area';
import { getAreaNameError } from './getAreaNameError';

export function isAreaActive(area: Area): boolean {
  return area.archivedAt === null;
}

/** Returns a validated area that sorts after `areas`. */
export function createArea(
  areas: readonly Area[],
  fields: AreaFields & Pick<Area, 'id' | 'isDefault'>,
): Area {
  const sortIndex = Math.max(-1, ...areas.map((area) => area.sortIndex)) + 1;
  return { ...fields, name: parseAreaName(fields.name, areas), sortIndex, archivedAt: null };
}

export function createAreaEdit(
  areas: readonly Area[],
  areaId: string,
  edits: Partial<AreaFields>,
): RowChange<Area> {
  const area = requireArea(areas, areaId);
  const otherAreas = areas.filter(({ id }) => id !== areaId);
  const { name = area.name, colour = area.colour, icon = area.icon } = edits;
  return createUpdateChange(area, { name: parseAreaName(name, otherAreas), colour, icon });
}

export function createArchiveChange(areas: readonly Area[], areaId: string, now: Date): RowChange<Area> {
  if (!areas.some((area) => area.id !== areaId && isAreaActive(area))) {
    throw new ValidationError('Keep at least one area. Add another before you archive this one.');
  }
  return createUpdateChange(requireArea(areas, areaId), { archivedAt: now.toISOString() });
}

export function createUnarchiveChange(areas: readonly Area[], areaId: string): RowChange<Area> {
  return createUpdateChange(requireArea(areas, areaId), { archivedAt: null });
}

/** Sorts the areas `orderedIds` first, in that order, and the remaining areas after them. */
export function createReorderChanges(
  areas: readonly Area[],
  orderedIds: readonly string[],
): RowChange<Area>[] {
  const orderedAreas = [
    ...orderedIds.map((areaId) => requireArea(areas, areaId)),
    ...areas.filter((area) => !orderedIds.includes(area.id)),
  ];
  return orderedAreas.flatMap((area, sortIndex) =>
    area.sortIndex === sortIndex ? [] : [createUpdateChange(area, { sortIndex })],
  );
}

function parseAreaName(name: string, otherAreas: readonly Area[]): string {
  const otherNames = otherAreas.map((area) => area.name);
  assertNoError(getAreaNameError(name, otherNames));
  return normalizeSingleLine(name);
}

function requireArea(areas: readonly Area[], areaId: string): Area {
  const area = areas.find(({ id }) => id === areaId);
  if (!area) throw new ValidationError('That area no longer exists.');
  return area;
}
