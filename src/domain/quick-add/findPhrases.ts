import { type AreaName, findAreaPhrases } from './fields/findAreaPhrases';
import { CALENDAR_DATE_RULES } from './fields/calendarDateRules';
import { PRIORITY_RULES } from './fields/priorityRules';
import { RELATIVE_DATE_RULES } from './fields/relativeDateRules';
import { REMINDER_RULES } from './fields/reminderRules';
import { REPEAT_RULES } from './fields/repeatRules';
import { TIME_RULES } from './fields/timeRules';
import { WEEKDAY_RULE } from './fields/weekdayRule';
import type { Phrase, PhraseRule, ReferenceTime } from './Phrase';
import { getPhraseContext } from './phraseContext';
import { isQuoted } from './plausibility';

const PHRASE_RULES: readonly PhraseRule[] = [
  ...REMINDER_RULES,
  ...REPEAT_RULES,
  ...CALENDAR_DATE_RULES,
  ...RELATIVE_DATE_RULES,
  WEEKDAY_RULE,
  ...TIME_RULES,
  ...PRIORITY_RULES,
];

/** Returns the first plausible phrase of each field, in text order. */
export function findPhrases(text: string, reference: ReferenceTime, areas: readonly AreaName[]): Phrase[] {
  const candidates = [
    ...findAreaPhrases(text, areas),
    ...PHRASE_RULES.flatMap((rule) => applyRule(rule, text, reference)),
  ];
  const phrases = removeImplausiblePhrases(text, removeOverlaps(candidates));
  return phrases.filter((phrase) => phrase === phrases.find(({ field }) => field === phrase.field));
}

function applyRule(rule: PhraseRule, text: string, reference: ReferenceTime): Phrase[] {
  const { field, pattern, parseValues, isPlausible } = rule;
  return [...text.matchAll(pattern)].flatMap((match) => {
    const values = parseValues(match.groups ?? {}, reference);
    return values
      ? [{ field, start: match.index, end: match.index + match[0].length, values, isPlausible }]
      : [];
  });
}

/** Of two overlapping phrases, keeps the earlier one, or else the longer one. */
function removeOverlaps(candidates: readonly Phrase[]): Phrase[] {
  const sortedCandidates = [...candidates].sort((a, b) => a.start - b.start || b.end - a.end);
  const phrases: Phrase[] = [];
  for (const candidate of sortedCandidates) {
    if (candidate.start >= (phrases.at(-1)?.end ?? 0)) phrases.push(candidate);
  }
  return phrases;
}

/** A rejected phrase becomes title text, which changes the context of the rest, so they are checked again. */
function removeImplausiblePhrases(text: string, candidates: readonly Phrase[]): Phrase[] {
  const phrases = candidates.filter((candidate) => {
    const context = getPhraseContext(text, candidate, candidates);
    return !isQuoted(context) && candidate.isPlausible(context);
  });
  return phrases.length === candidates.length ? phrases : removeImplausiblePhrases(text, phrases);
}
