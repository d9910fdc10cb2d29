const VERBS = ['Review', 'Order', 'Update', 'Sort out', 'Check', 'Plan', 'Finish'];
const NOUNS = [
  'invoice',
  'timetable',
  'garden bed',
  'slide deck',
  'bike parts',
  'reading list',
  'café menu',
  'report',
  'gift',
];

/** Returns a task title that is unique to `index`. */
export function generateTitle(index: number): string {
  return [VERBS[index % VERBS.length], NOUNS[index % NOUNS.length], index + 1].join(' ');
}
