import type { QuickAddChoices, QuickAddDefaults, QuickAddDraft } from './QuickAddDraft';
import type { QuickAddField, QuickAddMatch } from './QuickAddResult';

const SCHEDULE_FIELDS: readonly QuickAddField[] = ['date', 'time', 'reminder', 'repeat'];

export function createDraft({ parentId, ...defaults }: QuickAddDefaults): QuickAddDraft {
  return {
    text: '',
    defaults,
    choices: {},
    parentId: parentId ?? null,
    ignoredPhrases: [],
    correctedFields: [],
  };
}

/** Returns the draft for the next task, in which the chosen date, area and parent are the defaults. */
export function createNextDraft({ defaults, choices, parentId }: QuickAddDraft): QuickAddDraft {
  return createDraft({
    areaId: choices.area ?? defaults.areaId,
    dueDate: choices.date ?? defaults.dueDate,
    parentId: parentId ?? undefined,
  });
}

export function hasDraftText({ text }: QuickAddDraft): boolean {
  return text.trim() !== '';
}

/** Applies a picker's `value`. Null clears the field. `matches` are those of the resolved `draft`. */
export function chooseValue<Field extends QuickAddField>(
  draft: QuickAddDraft,
  matches: readonly QuickAddMatch[],
  field: Field,
  value: QuickAddChoices[Field] | null,
): QuickAddDraft {
  if (value === null) return clearField(draft, matches, field);
  return {
    ...draft,
    choices: { ...draft.choices, [field]: value },
    correctedFields: hasMatch(matches, field) ? [...draft.correctedFields, field] : draft.correctedFields,
  };
}

/** Clears `field`, except that removing a typed date restores the default date. */
export function removeChip(
  draft: QuickAddDraft,
  matches: readonly QuickAddMatch[],
  field: QuickAddField,
): QuickAddDraft {
  const isTypedDate = field === 'date' && hasMatch(matches, field);
  return isTypedDate ? resetField(draft, matches, field) : clearField(draft, matches, field);
}

export function hasMatch(matches: readonly QuickAddMatch[], field: QuickAddField): boolean {
  return matches.some((match) => match.field === field);
}

/** Leaves `field` without a value. Clearing the date also clears the fields that need one. */
function clearField(
  draft: QuickAddDraft,
  matches: readonly QuickAddMatch[],
  field: QuickAddField,
): QuickAddDraft {
  if (field === 'date') {
    const undatedDraft: QuickAddDraft = { ...draft, defaults: { areaId: draft.defaults.areaId } };
    return SCHEDULE_FIELDS.reduce(
      (result, scheduleField) => resetField(result, matches, scheduleField),
      undatedDraft,
    );
  }
  const resetDraft = resetField(draft, matches, field);
  return field === 'reminder' ? { ...resetDraft, choices: { ...draft.choices, reminder: null } } : resetDraft;
}

/** Drops the choice for `field` and returns its typed words to the title. */
function resetField(
  draft: QuickAddDraft,
  matches: readonly QuickAddMatch[],
  field: QuickAddField,
): QuickAddDraft {
  const phrases = matches
    .filter((match) => match.field === field)
    .map(({ start, end }) => ({ field, text: draft.text.slice(start, end) }));
  return {
    ...draft,
    choices: { ...draft.choices, [field]: undefined },
    ignoredPhrases: [...draft.ignoredPhrases, ...phrases],
  };
}
