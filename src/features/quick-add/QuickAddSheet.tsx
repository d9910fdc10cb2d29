import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { removeChip } from '../../domain/quick-add/draftChanges';
import { Sheet } from '../../ui/overlays/Sheet';
import { useDialog } from '../../ui/overlays/useDialog';
import { Button } from '../../ui/primitives/Button';
import { Chip } from '../../ui/primitives/Chip';
import { FieldError } from '../../ui/primitives/FieldError';
import { spacing } from '../../ui/theme/spacing';
import { useTheme } from '../../ui/theme/useTheme';
import { ReminderNotice } from '../pickers';
import { AddedConfirmation } from './AddedConfirmation';
import { QuickAddChips } from './QuickAddChips';
import { QuickAddInput, type TextInputHandle } from './QuickAddInput';
import { QuickAddPickers, type PickerName } from './QuickAddPickers';
import { useQuickAddDraft, type DraftOptions } from './useQuickAddDraft';
import { useQuickAddSubmission } from './useQuickAddSubmission';

const DISCARD_CONFIRMATION = {
  title: 'Discard this task?',
  message: 'It has not been added yet.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  isDestructive: true,
};

interface QuickAddSheetProps extends DraftOptions {
  title: string;
  onClose: () => void;
}

export function QuickAddSheet({ title, onClose, ...draftOptions }: QuickAddSheetProps): ReactElement {
  const { areaColours } = useTheme();
  const { showConfirmation } = useDialog();
  const draft = useQuickAddDraft(draftOptions);
  const { submitDraft, titleError, addedTask } = useQuickAddSubmission(draft);
  const [openPicker, setOpenPicker] = useState<PickerName | null>(null);
  const inputRef = useRef<TextInputHandle>(null);
  const { store, task, matches, area, hasText } = draft;

  function closePicker(): void {
    setOpenPicker(null);
    inputRef.current?.focus();
  }

  function removeValue(name: PickerName): void {
    store.setState((current) =>
      name === 'parent' ? { parentId: null } : removeChip(current, matches, name),
    );
    inputRef.current?.focus();
  }

  function submitTask(): void {
    submitDraft();
    inputRef.current?.focus();
  }

  async function confirmDiscard(): Promise<boolean> {
    const isConfirmed = await showConfirmation(DISCARD_CONFIRMATION);
    if (!isConfirmed) inputRef.current?.focus();
    return isConfirmed;
  }

  const footer = (
    <View style={styles.footer}>
      <Chip
        label={area.name}
        aria-label={`Area, ${area.name}`}
        icon={area.icon}
        iconColour={areaColours[area.colour].foreground}
        hasDropdown
        onPress={() => setOpenPicker('area')}
      />
      <Button label="Add" aria-label="Add task" size="medium" onPress={submitTask} />
    </View>
  );

  return (
    <>
      <Sheet
        isOpen
        title={title}
        hasHeader={false}
        footer={footer}
        onClose={onClose}
        confirmClose={hasText ? confirmDiscard : undefined}
      >
        <View style={styles.form}>
          {addedTask && <AddedConfirmation key={addedTask.id} task={addedTask} />}
          <QuickAddInput ref={inputRef} store={store} matches={matches} onSubmit={submitTask} />
          {titleError !== null && <FieldError message={titleError} />}
          <QuickAddChips draft={draft} onOpen={setOpenPicker} onRemove={removeValue} />
          {task.reminderOffsetMin !== null && <ReminderNotice />}
        </View>
      </Sheet>
      {openPicker !== null && <QuickAddPickers draft={draft} openPicker={openPicker} onClose={closePicker} />}
    </>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.xs },
  footer: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: spacing.md },
});
