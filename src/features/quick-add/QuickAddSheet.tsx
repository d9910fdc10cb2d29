import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { createDraft, removeChip } from '../../domain/quick-add/draftChanges';
import type { Task } from '../../domain/tasks/Task';
import { PreloadedSheet } from '../../ui/overlays/PreloadedSheet';
import type { SheetControlProps } from '../../ui/overlays/SheetModal';
import { Button } from '../../ui/primitives/Button';
import { FieldError } from '../../ui/primitives/FieldError';
import { spacing } from '../../ui/theme/spacing';
import { AreaChip, ReminderNotice } from '../pickers';
import { AddedConfirmation } from './AddedConfirmation';
import { FailedSaveBanner } from './FailedSaveBanner';
import { QuickAddChips } from './QuickAddChips';
import { QuickAddInput, type TextInputHandle } from './QuickAddInput';
import { QuickAddPickers, type PickerName } from './QuickAddPickers';
import { useCloseConfirmation } from './useCloseConfirmation';
import { useQuickAddDraft, type DraftOptions } from './useQuickAddDraft';
import { useQuickAddSubmission } from './useQuickAddSubmission';

type QuickAddSheetProps = SheetControlProps & DraftOptions;

export function QuickAddSheet({ isOpen, title, onClose, ...draftOptions }: QuickAddSheetProps): ReactElement {
  const draft = useQuickAddDraft(draftOptions);
  const submission = useQuickAddSubmission(draft);
  const [openPicker, setOpenPicker] = useState<PickerName | null>(null);
  const inputRef = useRef<TextInputHandle>(null);
  const focusInput = (): void => inputRef.current?.focus();
  const confirmClose = useCloseConfirmation(draft, submission, focusInput);
  const { store, task, matches, area } = draft;
  const { submitDraft, titleError, addedTask, failedSaves, resolveFailedSave } = submission;

  function closePicker(): void {
    setOpenPicker(null);
    focusInput();
  }

  function removeValue(name: PickerName): void {
    store.setState((current) =>
      name === 'parent' ? { parentId: null } : removeChip(current, matches, name),
    );
    focusInput();
  }

  function startSubtask({ id, areaId }: Task): void {
    store.setState(({ text }) => ({ ...createDraft({ areaId, parentId: id }), text }));
    focusInput();
  }

  function submitTask(): void {
    submitDraft();
    focusInput();
  }

  const footer = (
    <View style={styles.footer}>
      <AreaChip area={area} onPress={() => setOpenPicker('area')} />
      <Button label="Add" aria-label="Add task" size="medium" onPress={submitTask} />
    </View>
  );

  return (
    <>
      <PreloadedSheet
        isOpen={isOpen}
        title={title}
        hasHeader={false}
        footer={footer}
        onClose={onClose}
        confirmClose={confirmClose}
      >
        <View style={styles.form}>
          {addedTask && (
            <AddedConfirmation
              key={addedTask.id}
              task={addedTask}
              onAddSubtask={task.parentId === addedTask.id ? undefined : () => startSubtask(addedTask)}
            />
          )}
          {failedSaves.map(({ id, input }) => (
            <FailedSaveBanner
              key={id}
              input={input}
              onAdded={(savedTask) => resolveFailedSave(id, savedTask)}
            />
          ))}
          <QuickAddInput ref={inputRef} store={store} matches={matches} onSubmit={submitTask} />
          {titleError !== null && <FieldError message={titleError} />}
          <QuickAddChips draft={draft} onOpen={setOpenPicker} onRemove={removeValue} />
          {task.reminderOffsetMin !== null && <ReminderNotice />}
        </View>
      </PreloadedSheet>
      {openPicker !== null && <QuickAddPickers draft={draft} openPicker={openPicker} onClose={closePicker} />}
    </>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.xs },
  footer: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: spacing.md },
});
