import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Area } from '../../domain/areas/Area';
import { MAX_NOTES_LENGTH, type Task } from '../../domain/tasks/Task';
import { countCodePoints } from '../../domain/text/textLength';
import { BareTextInput } from '../../ui/primitives/BareTextInput';
import { Checkbox } from '../../ui/primitives/Checkbox';
import { FieldError } from '../../ui/primitives/FieldError';
import { Typography } from '../../ui/primitives/Typography';
import { layout } from '../../ui/theme/layout';
import { spacing } from '../../ui/theme/spacing';
import { textVariants } from '../../ui/theme/textVariants';
import { useTheme } from '../../ui/theme/useTheme';
import { useTaskCompletion } from '../tasks';
import { useSaveBeforeRemove } from './useSaveBeforeRemove';
import { useTextDraft } from './useTextDraft';

const COUNTER_MIN_LENGTH = 0.9 * MAX_NOTES_LENGTH;

/** Longer notes scroll inside their field, which keeps the counter and the other fields near. */
const MAX_NOTES_HEIGHT = 10 * textVariants.body.lineHeight;

interface TaskTextEditorProps {
  task: Task;
  area: Area;
}

/** The checkbox, and the title and notes edited in place. */
export function TaskTextEditor({ task, area }: TaskTextEditorProps): ReactElement {
  const { areaColours } = useTheme();
  const title = useTextDraft(task, 'title');
  const notes = useTextDraft(task, 'notes');
  const { isDone, toggleDone } = useTaskCompletion(task);
  useSaveBeforeRemove([title, notes]);
  const isClosed = isDone || task.status === 'cancelled';
  const notesLength = countCodePoints(notes.text);

  // Writes run in order, so the next occurrence of a repeating task copies the text just typed.
  function saveAndToggleDone(): void {
    void title.saveText();
    void notes.saveText();
    toggleDone();
  }

  return (
    <View style={styles.editor}>
      <Checkbox
        label="Done"
        isChecked={isDone}
        onChange={saveAndToggleDone}
        colour={areaColours[area.colour].foreground}
      />
      <View style={styles.fields}>
        <BareTextInput
          label="Title"
          placeholder="Title"
          variant="title"
          tone={isClosed ? 'secondary' : 'primary'}
          value={title.text}
          onChangeText={title.setText}
          onBlur={() => void title.saveText()}
          multiline
          scrollEnabled={false}
          submitBehavior="blurAndSubmit"
          returnKeyType="done"
          style={[styles.input, styles.title, isClosed && styles.closedTitle]}
        />
        {title.error !== null && <FieldError message={title.error} />}
        <BareTextInput
          label="Notes"
          placeholder="Add notes"
          tone="secondary"
          value={notes.text}
          onChangeText={notes.setText}
          onBlur={() => void notes.saveText()}
          multiline
          style={[styles.input, styles.notes]}
        />
        {notesLength >= COUNTER_MIN_LENGTH && (
          <Typography
            variant="caption"
            tone={notesLength > MAX_NOTES_LENGTH ? 'danger' : 'secondary'}
            style={styles.counter}
          >
            {notesLength.toLocaleString('en')} / {MAX_NOTES_LENGTH.toLocaleString('en')}
          </Typography>
        )}
        {notes.error !== null && <FieldError message={notes.error} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  editor: { flexDirection: 'row', alignItems: 'flex-start', marginLeft: -spacing.sm },
  fields: { flex: 1 },
  input: { minHeight: layout.minTouchTarget, textAlignVertical: 'top' },
  title: { paddingVertical: (layout.minTouchTarget - textVariants.title.lineHeight) / 2 },
  closedTitle: { textDecorationLine: 'line-through' },
  notes: { maxHeight: MAX_NOTES_HEIGHT, paddingBottom: spacing.xs },
  counter: { paddingTop: spacing.sm },
});
