import { type ComponentRef, type ReactElement, useEffect, useRef } from 'react';
import { StyleSheet, type TextInput } from 'react-native';
import { isLineKept } from '../../domain/review/lineOutcome';
import type { ReviewLine } from '../../domain/review/Review';
import { BareTextInput } from '../../ui/primitives/BareTextInput';
import { layout } from '../../ui/theme/layout';
import { textVariants } from '../../ui/theme/textVariants';
import { useReviewActions } from './reviewStore';

/** Extends one line of text to the minimum touch target. */
export const INPUT_PADDING = (layout.minTouchTarget - textVariants.bodyMedium.lineHeight) / 2;

interface LineInputProps {
  line: ReviewLine;
  label: string;
  isActive: boolean;
  getCursorIndex: () => number;
  onCursorChange: (cursorIndex: number) => void;
}

/** Edits a line's title. The return key, or a pasted line break, starts a new line. */
export function LineInput({
  line,
  label,
  isActive,
  getCursorIndex,
  onCursorChange,
}: LineInputProps): ReactElement {
  const { activateLine, setLineText, splitLine } = useReviewActions();
  const inputRef = useRef<ComponentRef<typeof TextInput>>(null);

  useEffect(() => {
    if (isActive) inputRef.current?.focus();
  }, [isActive]);

  return (
    <BareTextInput
      ref={inputRef}
      label={label}
      value={line.title}
      placeholder="New task"
      variant="bodyMedium"
      tone={isLineKept(line) && !line.isDone ? 'primary' : 'secondary'}
      multiline
      scrollEnabled={false}
      submitBehavior="submit"
      onFocus={() => activateLine(line.id)}
      onChangeText={(text) => setLineText(line.id, text)}
      onSelectionChange={({ nativeEvent }) => onCursorChange(nativeEvent.selection.start)}
      onSubmitEditing={() => splitLine(line.id, getCursorIndex())}
      style={[styles.input, line.isDone && styles.doneInput]}
    />
  );
}

const styles = StyleSheet.create({
  input: { paddingTop: INPUT_PADDING, paddingBottom: INPUT_PADDING },
  doneInput: { textDecorationLine: 'line-through' },
});
