import { type ReactElement, useState } from 'react';
import { MAX_AREA_NAME_LENGTH } from '../../domain/areas/Area';
import { TextField } from '../../ui/primitives/TextField';

interface AreaNameFieldProps {
  initialValue: string;
  error: string | null;
  autoFocus: boolean;
  onChange: (name: string) => void;
}

/** Holds its own text, because props reach the content of a `Sheet` one commit late. */
export function AreaNameField({ initialValue, onChange, ...fieldProps }: AreaNameFieldProps): ReactElement {
  const [text, setText] = useState(initialValue);

  function changeText(nextText: string): void {
    setText(nextText);
    onChange(nextText);
  }

  return (
    <TextField
      {...fieldProps}
      label="Name"
      placeholder="Home, Study, Garden…"
      value={text}
      characterLimit={MAX_AREA_NAME_LENGTH}
      returnKeyType="done"
      onChangeText={changeText}
    />
  );
}
