import { useState } from 'react';
import { shallow } from 'zustand/shallow';
import type { AreaFields } from '../../domain/areas/Area';
import { getAreaNameError } from '../../domain/areas/getAreaNameError';
import { addArea, editArea } from '../../services/areas/areaWrites';
import { useDraftRegistration, useServiceAction } from '../session';
import { useAreas } from '../tasks';

export interface AreaFormOptions {
  /** Omit to add an area. */
  areaId?: string;
  initialFields: AreaFields;
  onClose: () => void;
}

interface AreaForm {
  fields: AreaFields;
  /** Null until a submission fails validation. */
  nameError: string | null;
  isDirty: boolean;
  isSaving: boolean;
  updateFields: (edits: Partial<AreaFields>) => void;
  submitForm: () => void;
}

export function useAreaForm({ areaId, initialFields, onClose }: AreaFormOptions): AreaForm {
  const { data: areas = [] } = useAreas();
  const { runAction, isPending } = useServiceAction();
  const [fields, setFields] = useState(initialFields);
  const [isErrorVisible, setIsErrorVisible] = useState(false);
  const isDirty = !shallow(fields, initialFields);
  useDraftRegistration(isDirty);

  const otherNames = areas.filter(({ id }) => id !== areaId).map(({ name }) => name);
  const nameError = getAreaNameError(fields.name, otherNames);

  function submitForm(): void {
    setIsErrorVisible(nameError !== null);
    if (nameError !== null) return;
    runAction(async (context) => {
      await (areaId === undefined ? addArea(context, fields) : editArea(context, areaId, fields));
      onClose();
    });
  }

  return {
    fields,
    nameError: isErrorVisible ? nameError : null,
    isDirty,
    isSaving: isPending,
    updateFields: (edits) => setFields((currentFields) => ({ ...currentFields, ...edits })),
    submitForm,
  };
}
