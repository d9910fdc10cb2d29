import type { ExclusionReason } from '../Checklist';
import type { ListItem } from '../ListItem';
import { findHeadings } from './findHeadings';
import { findNoise } from './findNoise';

export interface ClassifiedItem extends ListItem {
  exclusionReason: ExclusionReason | null;
}

export function classifyItems(items: readonly ListItem[]): ClassifiedItem[] {
  const noise = findNoise(items);
  const headings = findHeadings(items.filter((item) => !noise.has(item)));
  return items.map((item) => {
    if (noise.has(item)) return { ...item, exclusionReason: 'noise' };
    return { ...item, exclusionReason: headings.has(item) ? 'heading' : null };
  });
}
