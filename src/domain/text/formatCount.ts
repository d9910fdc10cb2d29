const NUMBER_FORMAT = new Intl.NumberFormat('en');

/** Returns "1 task" or "1,200 tasks" for a `noun` with a regular plural. */
export function formatCount(count: number, noun: string): string {
  return `${NUMBER_FORMAT.format(count)} ${noun}${count === 1 ? '' : 's'}`;
}
