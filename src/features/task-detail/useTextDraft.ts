import { useEffect, useEffectEvent, useState } from 'react';
import type { Task } from '../../domain/tasks/Task';
import { getNotesError, getTitleError, normalizeNotes } from '../../domain/tasks/taskValidation';
import { normalizeSingleLine } from '../../domain/text/normalizeText';
import { editTask } from '../../services/tasks/editTask';
import { getErrorMessage, useDraftRegistration, useLifecycleEvent, useServiceContext } from '../session';

const AUTOSAVE_DELAY_MS = 700;

const FIELD_RULES = {
  title: { getError: getTitleError, normalizeText: normalizeSingleLine },
  notes: { getError: getNotesError, normalizeText: normalizeNotes },
};

export interface TextDraft {
  field: keyof typeof FIELD_RULES;
  text: string;
  setText: (text: string) => void;
  /** Why `text` is invalid or could not be saved. */
  error: string | null;
  isUnsaved: boolean;
  /** Resolves with the reason that `text` is still unsaved, or with null. Never rejects. */
  saveText: () => Promise<string | null>;
}

/** Holds the typed text of `field`, and saves it after a pause and when the app enters the background. */
export function useTextDraft(task: Task, field: TextDraft['field']): TextDraft {
  const context = useServiceContext();
  const { getError, normalizeText } = FIELD_RULES[field];
  const storedText = task[field] ?? '';
  const [text, setText] = useState(storedText);
  const [savedText, setSavedText] = useState(storedText);
  const [previousStoredText, setPreviousStoredText] = useState(storedText);
  const [saveError, setSaveError] = useState<string | null>(null);
  const isUnsaved = text !== savedText;
  const validationError = getError(text);

  // A change from another screen replaces the text. The normalized result of this draft's own save must not.
  if (storedText !== previousStoredText) {
    setPreviousStoredText(storedText);
    if (!isUnsaved && normalizeText(text) !== task[field]) {
      setText(storedText);
      setSavedText(storedText);
    }
  }

  async function saveText(): Promise<string | null> {
    if (!isUnsaved || validationError !== null) return validationError;
    try {
      await editTask(context, task.id, { [field]: text });
      setSavedText(text);
      setSaveError(null);
      return null;
    } catch (error) {
      context.logError(error);
      setSaveError(getErrorMessage(error));
      return getErrorMessage(error);
    }
  }

  const saveLatestText = useEffectEvent(saveText);
  useEffect(() => {
    if (text === savedText) return undefined;
    const timeoutId = setTimeout(() => void saveLatestText(), AUTOSAVE_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [text, savedText]);
  useLifecycleEvent('background', () => void saveText());
  useDraftRegistration(isUnsaved);

  return {
    field,
    text,
    setText,
    error: isUnsaved ? (validationError ?? saveError) : null,
    isUnsaved,
    saveText,
  };
}
