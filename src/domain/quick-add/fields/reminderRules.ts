import { MAX_REMINDER_OFFSET_MIN } from '../../tasks/Task';
import { AMOUNT, CLOCK_DURATION, createPhrasePattern } from '../patterns';
import type { PhraseGroups, PhraseRule, PhraseValues } from '../Phrase';
import { isAdverbial, isNextToSchedule } from '../plausibility';
import { parseDurationMin } from './parseDurationMin';

const DURATION = `(?<duration>${CLOCK_DURATION}|(?:${AMOUNT} ?|the )(?:days?|d|weeks?|w))`;
const REQUEST =
  '(?:and )?(?:(?:remind|alert|notify|ping)(?: me)?|(?:(?:with|set) (?:an? )?)?(?:reminder|alert))';
const IN_ADVANCE = '(?:beforehand|before|earlier|early|prior|ahead|in advance)';

export const REMINDER_RULES: readonly PhraseRule[] = [
  {
    field: 'reminder',
    pattern: createPhrasePattern(`${REQUEST}:? ${DURATION}(?: ${IN_ADVANCE})?`),
    parseValues: parseOffset,
    isPlausible: isAdverbial,
  },
  {
    field: 'reminder',
    pattern: createPhrasePattern(`(?:with (?:an? )?)?${DURATION} reminder`),
    parseValues: parseOffset,
    isPlausible: isAdverbial,
  },
  {
    field: 'reminder',
    pattern: createPhrasePattern('(?:(?:and )?remind me|with (?:a )?reminder)(?: at the time| on time)?'),
    parseValues: () => ({ reminderOffsetMin: 0 }),
    isPlausible: (context) => context.nextWord === '' && !context.isBeforeTitle && isNextToSchedule(context),
  },
];

function parseOffset({ duration = '' }: PhraseGroups): PhraseValues | null {
  const reminderOffsetMin = parseDurationMin(duration.replace(/^the /i, '1 '));
  return reminderOffsetMin !== null && reminderOffsetMin <= MAX_REMINDER_OFFSET_MIN
    ? { reminderOffsetMin }
    : null;
}
