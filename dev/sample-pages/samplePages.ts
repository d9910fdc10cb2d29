export const SAMPLE_PAGE_IDS = ['list', 'project', 'project-updated'] as const;

export type SamplePageId = (typeof SAMPLE_PAGE_IDS)[number];

export interface SampleLine {
  text: string;
  checkbox?: 'empty' | 'ticked';
  isIndented?: boolean;
}

export interface SamplePage {
  label: string;
  heading?: string;
  lines: SampleLine[];
}

export const SAMPLE_PAGES: Record<SamplePageId, SamplePage> = {
  list: {
    label: 'Plain list',
    lines: [
      { text: 'Buy oat milk' },
      { text: 'Call the dentist' },
      { text: 'Water the plants' },
      { text: 'Return library books' },
      { text: 'Pay the gas bill' },
      { text: 'Post the birthday card' },
    ],
  },
  project: {
    label: 'Project page',
    heading: 'Weekend trip',
    lines: [
      { text: 'Book the train', checkbox: 'ticked' },
      { text: 'Pack the bag', checkbox: 'empty' },
      { text: 'Walking boots', checkbox: 'empty', isIndented: true },
      { text: 'Phone charger', checkbox: 'empty', isIndented: true },
      { text: 'Print the map', checkbox: 'empty' },
      { text: 'Make sandwiches', checkbox: 'empty' },
    ],
  },
  'project-updated': {
    label: 'Updated project',
    heading: 'Weekend trip',
    lines: [
      { text: 'Book the train', checkbox: 'ticked' },
      { text: 'Pack the bag', checkbox: 'empty' },
      { text: 'Walking boots', checkbox: 'ticked', isIndented: true },
      { text: 'Phone charger', checkbox: 'empty', isIndented: true },
      { text: 'Print the map', checkbox: 'ticked' },
      { text: 'Make sandwiches', checkbox: 'empty' },
      { text: 'Borrow a tent', checkbox: 'empty' },
    ],
  },
};

/** Returns the image's URL path, which is also its path under `dev/public`. */
export function getSamplePagePath(pageId: SamplePageId): string {
  return `/sample-pages/${pageId}.jpg`;
}
