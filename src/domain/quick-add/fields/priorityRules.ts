import { createPhrasePattern, createWordPattern } from '../patterns';
import type { PhraseGroups, PhraseRule, PhraseValues } from '../Phrase';
import type { PhraseContext } from '../phraseContext';
import { isDetachable } from '../plausibility';

const LEVEL = '(?<level>high|hi|top|medium|med|low|lo)';
const PRIORITY_WORD = '(?:priority|prio|pri)';
const LOW_LEVEL = createWordPattern('low lo l 3');
const MEDIUM_LEVEL = createWordPattern('medium med m 2 !!');
/** Words after which "p2" is a page or a location. */
const LOCATING_WORD = createWordPattern('read see in on level floor gate zone park');

export const PRIORITY_RULES: readonly PhraseRule[] = [
  createRule('!(?<level>high|hi|urgent|medium|med|low|lo|[hml1-3])', () => true),
  createRule('(?<level>!{2,})', () => true),
  createRule('p(?<level>[1-3])', isPlausibleCode),
  createRule(`${LEVEL}[ -]${PRIORITY_WORD}`, isAtClauseEnd),
  createRule(`${PRIORITY_WORD}(?:: ?| )${LEVEL}`, isAtClauseEnd),
  createRule('(?:very )?(?<level>urgent|important|asap)', isSetOff),
];

function createRule(body: string, isPlausible: PhraseRule['isPlausible']): PhraseRule {
  return { field: 'priority', pattern: createPhrasePattern(body), parseValues: parsePriority, isPlausible };
}

function parsePriority({ level = '' }: PhraseGroups): PhraseValues {
  if (LOW_LEVEL.test(level)) return { priority: 'low' };
  return { priority: MEDIUM_LEVEL.test(level) ? 'med' : 'high' };
}

function isAtClauseEnd(context: PhraseContext): boolean {
  return context.nextWord === '' && isDetachable(context);
}

/** Accepts "p1 fix login" and "P1 Fix login", but not "P1 incident review". */
function isPlausibleCode(context: PhraseContext): boolean {
  const { isBeforeTitle, phraseText, previousWord, nextWord } = context;
  if (isBeforeTitle) return phraseText.startsWith('p') || !/^[a-z]/.test(nextWord);
  return isAtClauseEnd(context) && !LOCATING_WORD.test(previousWord);
}

/** True for a clause of its own, and for a word in capitals at either end of one. */
function isSetOff(context: PhraseContext): boolean {
  const { phraseText, previousWord, nextWord, textBefore, textAfter } = context;
  if (previousWord === '' && nextWord === '') return true;
  const isEmphasised = !/[a-z]/.test(phraseText) && /[a-z]/.test(textBefore + textAfter);
  return isEmphasised && (context.isBeforeTitle || isAtClauseEnd(context));
}
