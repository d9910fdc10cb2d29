import { type Weekday, WEEKDAYS } from '../../recurrence/RepeatRule';

const PATTERNS_BY_WEEKDAY: Record<Weekday, RegExp> = {
  0: /\b(?:sun|weekend)/i,
  1: /\b(?:mon(?!th)|weekday|work)/i,
  2: /\b(?:tue|weekday|work)/i,
  3: /\b(?:wed|weekday|work)/i,
  4: /\b(?:thu|weekday|work)/i,
  5: /\b(?:fri|weekday|work)/i,
  6: /\b(?:sat|weekend)/i,
};

/** Returns the weekdays that a recognized phrase names, singly or as a group such as "workdays". */
export function findWeekdays(phraseText: string): Weekday[] {
  return WEEKDAYS.filter((weekday) => PATTERNS_BY_WEEKDAY[weekday].test(phraseText));
}
