import { type RepeatRule, WEEKDAYS } from './RepeatRule';

export function areRepeatRulesEqual(first: RepeatRule | null, second: RepeatRule | null): boolean {
  if (first === null || second === null) return first === second;
  return (
    first.unit === second.unit &&
    first.interval === second.interval &&
    WEEKDAYS.every((weekday) => first.weekdays.includes(weekday) === second.weekdays.includes(weekday))
  );
}
