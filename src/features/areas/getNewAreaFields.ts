import { AREA_COLOURS, type Area, type AreaFields } from '../../domain/areas/Area';

/** Returns the initial fields of a new area, with the first colour that none of `areas` has. */
export function getNewAreaFields(areas: readonly Area[]): AreaFields {
  const unusedColour = AREA_COLOURS.find((colour) => areas.every((area) => area.colour !== colour));
  return { name: '', colour: unusedColour ?? AREA_COLOURS[0], icon: 'folder' };
}
