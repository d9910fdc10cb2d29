import { createWordPattern } from '../patterns';
import type { PhraseContext } from '../phraseContext';
import { hasPreposition, isAdverbial, isDetachable, isNextToSchedule } from '../plausibility';

const IMPERATIVE_VERB = createWordPattern(`
  ask bring buy call cancel check clean collect do email finish fix get go make meet order pay phone pick
  put renew return ring send start submit take text visit wash write`);

/** A date before the title needs evidence: "Friday call the bank" has one, "Friday drinks" does not. */
export function isPlausibleDate(context: PhraseContext): boolean {
  const { isBeforeTitle, nextWord, phraseText } = context;
  if (!isBeforeTitle || nextWord === '') return isAdverbial(context);
  const isMarked = hasPreposition(context) || /^(?:this|next|in) /i.test(phraseText);
  return (
    isDetachable(context) &&
    (IMPERATIVE_VERB.test(nextWord) || isNextToSchedule(context) || (isMarked && /^[a-z]/.test(nextWord)))
  );
}
