import type { ReactElement } from 'react';
import { Sheet } from '../../ui/overlays/Sheet';
import { useDialog } from '../../ui/overlays/useDialog';
import { Button } from '../../ui/primitives/Button';
import { AreaColourField } from './AreaColourField';
import { AreaIconField } from './AreaIconField';
import { AreaNameField } from './AreaNameField';
import { type AreaFormOptions, useAreaForm } from './useAreaForm';

/** Open while mounted, so each opening starts from `initialFields`. */
export function AreaFormSheet(options: AreaFormOptions): ReactElement {
  const { fields, nameError, isDirty, isSaving, updateFields, submitForm } = useAreaForm(options);
  const { showDiscardConfirmation } = useDialog();
  const isNew = options.areaId === undefined;

  function confirmDiscard(): Promise<boolean> {
    return showDiscardConfirmation({
      title: isNew ? 'Discard this area?' : 'Discard your changes?',
      message: 'What you entered has not been saved.',
    });
  }

  return (
    <Sheet
      isOpen
      title={isNew ? 'New area' : 'Edit area'}
      onClose={options.onClose}
      confirmClose={isDirty ? confirmDiscard : undefined}
      footer={<Button label={isNew ? 'Add area' : 'Save'} isLoading={isSaving} onPress={submitForm} />}
    >
      <AreaNameField
        initialValue={options.initialFields.name}
        error={nameError}
        autoFocus={isNew}
        onChange={(name) => updateFields({ name })}
      />
      <AreaColourField value={fields.colour} onChange={(colour) => updateFields({ colour })} />
      <AreaIconField value={fields.icon} colour={fields.colour} onChange={(icon) => updateFields({ icon })} />
    </Sheet>
  );
}
