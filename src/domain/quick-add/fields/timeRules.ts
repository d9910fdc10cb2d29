import { casual } from 'chrono-node/en';
import { addMinutes } from 'date-fns/addMinutes';
import { toIsoDate } from '../../dates/isoDate';
import { CLOCK_DURATION, COUNT, createPhrasePattern, DAY_PERIOD, parseCount } from '../patterns';
import type { PhraseGroups, PhraseRule, PhraseValues, ReferenceTime } from '../Phrase';
import { CLOCK_REFERENCE, parseDurationMin } from './parseDurationMin';
import {
  isPlausibleDelay,
  isPlausibleDigitalTime,
  isPlausibleHour,
  isPlausibleNamedTime,
  isPlausibleShortMeridiem,
  isPlausibleTime,
  isPlausibleTimeRange,
} from './timePlausibility';

const MAX_AMBIGUOUS_HOUR = 12;
const HALF_HOUR_MIN = 30;
const QUARTER_HOUR_MIN = 15;

const PREPOSITION = '(?:due |starting )?(?:at(?: about| around)?|by|before)|due|around|for|@';
const MERIDIEM = String.raw` ?(?:[ap]m|[ap]\.m\.?)`;
const DIGITS = String.raw`\d\d?(?:[:.]\d\d)?`;
const RANGE_SEPARATOR = '(?: ?[-–] ?| (?:to|until|till) |(?<=between [^ ]{1,7}) and )';
const QUALIFIER = `(?: in the ${DAY_PERIOD}| at night)?(?: sharp|-?ish)?`;

export const TIME_RULES: readonly PhraseRule[] = [
  // "3-4pm", "from 9:00 to 10:30"
  createRule(
    `(?:from |between )?(?<rangeStart>${DIGITS}(?:${MERIDIEM})?)${RANGE_SEPARATOR}` +
      String.raw`(?<rangeEnd>${DIGITS}${MERIDIEM}|\d\d?:\d\d)`,
    ({ rangeStart = '', rangeEnd = '' }) => parseClockText(`${rangeStart} - ${rangeEnd}`),
    isPlausibleTimeRange,
  ),
  // "3pm", "7.30 p.m."
  createRule(
    String.raw`(?<clock>\d\d?(?:[:.]?\d\d)?${MERIDIEM})${QUALIFIER}`,
    parseClockGroup,
    isPlausibleTime,
  ),
  // "tomorrow 6p"
  createRule(
    `(?<clock>${DIGITS})p`,
    ({ clock = '' }) => parseClockText(`${clock}pm`),
    isPlausibleShortMeridiem,
  ),
  // "17:00", "at 7.30"
  createRule(String.raw`(?<clock>\d\d?[:.]\d\d)${QUALIFIER}`, parseClockGroup, isPlausibleDigitalTime),
  // "at 5", "at half past six"
  createRule(
    `(?:(?<fraction>half|quarter) past )?(?<hourText>${COUNT})(?: ?o['’]?clock)?${QUALIFIER}`,
    parseHour,
    isPlausibleHour,
  ),
  createRule('(?:12 ?)?(?<clock>noon|midday|midnight)', parseClockGroup, isPlausibleNamedTime),
  createRule(`in (?<duration>${CLOCK_DURATION})`, parseDelay, isPlausibleDelay),
];

function createRule(
  body: string,
  parseValues: PhraseRule['parseValues'],
  isPlausible: PhraseRule['isPlausible'],
): PhraseRule {
  return { field: 'time', pattern: createPhrasePattern(body, PREPOSITION), parseValues, isPlausible };
}

function parseClockGroup({ clock = '' }: PhraseGroups): PhraseValues | null {
  return parseClockText(clock);
}

function parseClockText(clockText: string): PhraseValues | null {
  const instant = casual.parseDate(`at ${clockText}`, CLOCK_REFERENCE);
  if (!instant) return null;
  const hour = instant.getHours();
  const isMeridiemCertain = hour > MAX_AMBIGUOUS_HOUR || /^0|[a-z]/i.test(clockText);
  return { typedTime: { hour, minute: instant.getMinutes(), isMeridiemCertain } };
}

function parseHour({ preposition, body, hourText = '', fraction }: PhraseGroups): PhraseValues | null {
  const hour = parseCount(hourText);
  const isQuantity = body === hourText && (preposition === undefined || preposition.toLowerCase() === 'for');
  if (isQuantity || hour < 1 || hour > MAX_AMBIGUOUS_HOUR) return null;
  const fractionMin = fraction?.toLowerCase() === 'half' ? HALF_HOUR_MIN : QUARTER_HOUR_MIN;
  return { typedTime: { hour, minute: fraction ? fractionMin : 0, isMeridiemCertain: false } };
}

function parseDelay({ duration = '' }: PhraseGroups, { now }: ReferenceTime): PhraseValues | null {
  const delayMin = parseDurationMin(duration);
  if (delayMin === null) return null;
  const instant = addMinutes(now, delayMin);
  return {
    impliedDate: toIsoDate(instant),
    typedTime: { hour: instant.getHours(), minute: instant.getMinutes(), isMeridiemCertain: true },
  };
}
