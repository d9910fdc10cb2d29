import type { IsoInstant } from '../dates/isoDate';

export const MAX_AREA_NAME_LENGTH = 30;

/** Stored by name; the theme maps each name to its light and dark values. */
export const AREA_COLOURS = ['blue', 'green', 'amber', 'violet', 'rose', 'teal', 'red', 'slate'] as const;
export type AreaColour = (typeof AREA_COLOURS)[number];

/** Feather icon names. */
export const AREA_ICONS = [
  'briefcase',
  'activity',
  'heart',
  'home',
  'book-open',
  'shopping-cart',
  'users',
  'dollar-sign',
  'music',
  'map-pin',
  'tool',
  'coffee',
  'code',
  'feather',
  'star',
  'folder',
] as const;
export type AreaIcon = (typeof AREA_ICONS)[number];

/** The fields that the user edits directly. */
export interface AreaFields {
  name: string;
  colour: AreaColour;
  icon: AreaIcon;
}

export interface Area extends AreaFields {
  id: string;
  sortIndex: number;
  isDefault: boolean;
  archivedAt: IsoInstant | null;
}

export const DEFAULT_AREAS: readonly AreaFields[] = [
  { name: 'Work', colour: 'blue', icon: 'briefcase' },
  { name: 'Fitness', colour: 'green', icon: 'activity' },
  { name: 'Personal', colour: 'amber', icon: 'heart' },
];
