import type { Area } from '../areas/Area';
import type { IsoDate } from '../dates/isoDate';
import { getPlannerDate, type DayStart } from '../dates/plannerDate';
import { getNextOccurrenceDate } from '../recurrence/getNextOccurrenceDate';
import { preselectReminder } from '../reminders/preselectReminder';
import { UNSCHEDULED_FIELDS, type Task, type TaskFields } from '../tasks/Task';
import { hasMatch } from './draftChanges';
import { parseQuickAddText } from './parseQuickAddText';
import type { QuickAddDraft } from './QuickAddDraft';
import type { QuickAddField, QuickAddMatch, QuickAddResult } from './QuickAddResult';

const FIELDS: readonly QuickAddField[] = ['date', 'time', 'priority', 'area', 'reminder', 'repeat'];

export type DraftTask = Omit<TaskFields, 'notes' | 'weight'> & Pick<Task, 'areaId' | 'parentId'>;

export interface ResolvedDraft {
  task: DraftTask;
  /** The phrases of the text that are not part of the title. */
  matches: QuickAddMatch[];
}

interface DraftContext extends DayStart {
  now: Date;
  /** The areas that a `#tag` can name. */
  areas: readonly Pick<Area, 'id' | 'name'>[];
  fallbackAreaId: string;
  /** The area of the draft's parent, when it has one. */
  parentAreaId?: string;
  defaultReminderOffsetMin: number | null;
}

/** Merges `draft` into a task. For each field a picker choice wins over the text, and the text over a default. */
export function resolveDraft(draft: QuickAddDraft, context: DraftContext): ResolvedDraft {
  const { choices, defaults } = draft;
  const { parentAreaId, fallbackAreaId, defaultReminderOffsetMin } = context;
  const parsed = parseQuickAddText(draft.text, { ...context, ignoredFields: listIgnoredFields(draft) });
  const today = getPlannerDate(context.now, context);

  const dueTime = choices.time ?? parsed.dueTime ?? null;
  const repeatRule = choices.repeat ?? parsed.repeatRule ?? null;
  const requestedOffsetMin = choices.reminder === undefined ? parsed.reminderOffsetMin : choices.reminder;
  const { reminderOffsetMin = null } = preselectReminder(
    UNSCHEDULED_FIELDS,
    { dueTime, reminderOffsetMin: requestedOffsetMin },
    defaultReminderOffsetMin,
  );
  const needsDate = dueTime !== null || reminderOffsetMin !== null;
  const areaId = choices.area ?? parsed.areaId ?? parentAreaId ?? defaults.areaId ?? fallbackAreaId;
  const isParentInOtherArea = parentAreaId !== undefined && parentAreaId !== areaId;

  const task = {
    title: parsed.title,
    dueDate: choices.date ?? inferDueDate(draft, parsed, today) ?? (needsDate ? today : null),
    dueTime,
    priority: choices.priority ?? parsed.priority ?? 'none',
    reminderOffsetMin,
    repeatRule,
    areaId,
    parentId: isParentInOtherArea ? null : draft.parentId,
  };
  return { task, matches: parsed.matches };
}

/** Words typed for a field that already has a choice would have no effect, so they stay in the title. */
function listIgnoredFields({
  text,
  choices,
  ignoredPhrases,
  correctedFields,
}: QuickAddDraft): QuickAddField[] {
  return [
    ...FIELDS.filter((field) => choices[field] !== undefined && !correctedFields.includes(field)),
    ...ignoredPhrases.filter((phrase) => text.includes(phrase.text)).map((phrase) => phrase.field),
  ];
}

function inferDueDate(
  { choices, defaults }: QuickAddDraft,
  parsed: QuickAddResult,
  today: IsoDate,
): IsoDate | undefined {
  if (hasMatch(parsed.matches, 'date')) return parsed.dueDate;

  const futureDefaultDate =
    defaults.dueDate !== undefined && defaults.dueDate > today ? defaults.dueDate : undefined;
  if (choices.repeat) {
    const startDate = futureDefaultDate ?? today;
    return getNextOccurrenceDate({ ...choices.repeat, interval: 1 }, startDate, startDate);
  }
  if (hasMatch(parsed.matches, 'repeat')) return parsed.dueDate;
  // A typed time alone means that time on the day shown by the screen, or else its next occurrence.
  return futureDefaultDate ?? parsed.dueDate ?? (defaults.dueDate === undefined ? undefined : today);
}
