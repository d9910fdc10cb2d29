import { CALENDAR_DATE_RULES } from './fields/calendarDateRules';
import { type AreaName, findAreaPhrases } from './fields/findAreaPhrases';
import { PRIORITY_RULES } from './fields/priorityRules';
import { RELATIVE_DATE_RULES } from './fields/relativeDateRules';
import { REMINDER_RULES } from './fields/reminderRules';
import { REPEAT_RULES } from './fields/repeatRules';
import { TIME_RULES } from './fields/timeRules';
import { WEEKDAY_RULE } from './fields/weekdayRule';
import type { Phrase, PhraseRule, ReferenceTime } from './Phrase';
import { areAdjacent, getPhraseContext } from './phraseContext';
import { isInMediaTitle, isQuoted } from './plausibility';

const PHRASE_RULES: readonly PhraseRule[] = [
  ...REMINDER_RULES,
  ...REPEAT_RULES,
  ...CALENDAR_DATE_RULES,
  ...RELATIVE_DATE_RULES,
  WEEKDAY_RULE,
  ...TIME_RULES,
  ...PRIORITY_RULES,
];

/** A text with more candidates is a list or a timetable, and checking contexts takes quadratic time. */
const MAX_CANDIDATE_COUNT = 12;

/** Returns the first plausible phrase of each field, in text order. */
export function findPhrases(text: string, reference: ReferenceTime, areas: readonly AreaName[]): Phrase[] {
  const candidates = removeOverlaps([
    ...findAreaPhrases(text, areas),
    ...PHRASE_RULES.flatMap((rule) => applyRule(rule, text, reference)),
  ]);
  if (candidates.length > MAX_CANDIDATE_COUNT) return [];

  const plausiblePhrases = removeImplausiblePhrases(text, candidates);
  const phrases = removeImplausiblePhrases(text, removeLists(text, plausiblePhrases));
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
  const sortedCandidates = [...candidates].sort(
    (first, second) => first.start - second.start || second.end - first.end,
  );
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
    return !isQuoted(context) && !isInMediaTitle(context) && candidate.isPlausible(context);
  });
  return phrases.length === candidates.length ? phrases : removeImplausiblePhrases(text, phrases);
}

/** A field holds one value, so a list such as "8am, 2pm, 8pm" stays in the title. */
function removeLists(text: string, phrases: readonly Phrase[]): Phrase[] {
  return phrases.filter(
    (phrase) =>
      !phrases.some(
        (other) => other !== phrase && other.field === phrase.field && areAdjacent(text, phrase, other),
      ),
  );
}
