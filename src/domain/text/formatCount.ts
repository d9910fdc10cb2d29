/** Returns "1 task" or "1,200 tasks" for a `noun` with a regular plural. */
export function formatCount(count: number, noun: string): string {
  return `${count.toLocaleString('en')} ${noun}${count === 1 ? '' : 's'}`;
}
