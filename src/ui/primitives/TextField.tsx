import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { countCodePoints } from '../../domain/text/textLength';
import { createThemedStyles } from '../theme/createThemedStyles';
import { layout } from '../theme/layout';
import { radii } from '../theme/radii';
import { spacing } from '../theme/spacing';
import { BareTextInput, type BareTextInputProps } from './BareTextInput';
import { FieldError } from './FieldError';
import { Typography } from './Typography';

interface TextFieldProps extends Omit<BareTextInputProps, 'maxLength' | 'style'> {
  value: string;
  error?: string | null;
  /** Shows a counter of code points. Longer text is kept, so the caller reports it through `error`. */
  characterLimit?: number;
}

export function TextField({
  label,
  value,
  error,
  characterLimit,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const characterCount = countCodePoints(value);
  return (
    <View style={styles.field}>
      <View style={styles.labelRow}>
        <Typography variant="label" tone="secondary" style={styles.label}>
          {label}
        </Typography>
        {characterLimit !== undefined && (
          <Typography variant="caption" tone={characterCount > characterLimit ? 'danger' : 'secondary'}>
            {characterCount}/{characterLimit}
          </Typography>
        )}
      </View>
      <BareTextInput
        {...inputProps}
        label={label}
        value={value}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          isFocused && styles.focused,
          Boolean(error) && styles.invalid,
        ]}
      />
      {error ? <FieldError message={error} /> : null}
    </View>
  );
}

const useStyles = createThemedStyles(({ colours }) => ({
  field: { gap: spacing.sm },
  labelRow: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  label: { flex: 1 },
  input: {
    minHeight: layout.controlHeight,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.lg,
    borderWidth: layout.borderWidth,
    borderColor: colours.controlBorder,
    backgroundColor: colours.surface,
  },
  multiline: { minHeight: 2 * layout.controlHeight, textAlignVertical: 'top' },
  focused: {
    borderColor: colours.accentForeground,
    outlineColor: colours.accentForeground,
    outlineWidth: layout.borderWidth,
  },
  invalid: { borderColor: colours.dangerForeground, outlineColor: colours.dangerForeground },
}));
