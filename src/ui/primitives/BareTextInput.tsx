import { BottomSheetTextInput, useBottomSheetInternal } from '@gorhom/bottom-sheet';
import type { ComponentProps, ReactElement } from 'react';
import { Platform, StyleSheet, TextInput } from 'react-native';
import { MAX_FONT_SCALE, textVariants, type TextVariant } from '../theme/textVariants';
import type { Tone } from '../theme/Theme';
import { useTheme } from '../theme/useTheme';

// BottomSheetTextInput forwards its ref to a TextInput, but declares a gesture-handler 2 type for it.
const SheetTextInput = BottomSheetTextInput as unknown as typeof TextInput;

export interface BareTextInputProps extends ComponentProps<typeof TextInput> {
  /** The name that a screen reader announces. */
  label: string;
  variant?: TextVariant;
  tone?: Tone;
}

/** An input without a box, for editing in place. Inside a sheet, focusing it lifts the sheet above the keyboard. */
export function BareTextInput({
  label,
  variant = 'body',
  tone = 'primary',
  style,
  ...inputProps
}: BareTextInputProps): ReactElement {
  const { scheme, colours, toneColours } = useTheme();
  const isInSheet = useBottomSheetInternal(true) !== null;
  const Input = isInSheet ? SheetTextInput : TextInput;
  // iOS misaligns the text of a single-line input that has a line height.
  const { lineHeight, ...fontStyle } = textVariants[variant];
  // Android fills the selection with this colour unchanged. iOS makes it translucent and also tints the caret.
  const selectionColour = Platform.OS === 'android' ? colours.progressFillMuted : colours.progressFill;
  return (
    <Input
      aria-label={label}
      keyboardAppearance={scheme}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colours.placeholder}
      cursorColor={colours.accentForeground}
      selectionColor={selectionColour}
      selectionHandleColor={colours.accentForeground}
      {...inputProps}
      style={[
        styles.input,
        fontStyle,
        inputProps.multiline && { lineHeight },
        { color: toneColours[tone] },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  input: { minWidth: 0, padding: 0, outlineStyle: 'solid', outlineWidth: 0 },
});
