import { Fragment, useEffect, type ComponentRef, type ReactElement, type RefObject } from 'react';
import { StyleSheet, Text, View, type TextInput } from 'react-native';
import { useStore } from 'zustand';
import type { QuickAddMatch } from '../../domain/quick-add/QuickAddResult';
import { useIsSheetPreloading } from '../../ui/overlays/SheetContainer';
import { BareTextInput } from '../../ui/primitives/BareTextInput';
import { Typography } from '../../ui/primitives/Typography';
import { layout } from '../../ui/theme/layout';
import { spacing } from '../../ui/theme/spacing';
import { fontFamilies, textVariants } from '../../ui/theme/textVariants';
import { useTheme } from '../../ui/theme/useTheme';
import type { DraftStore } from './useQuickAddDraft';

const MAX_VISIBLE_LINE_COUNT = 5;
const MAX_INPUT_HEIGHT = MAX_VISIBLE_LINE_COUNT * textVariants.heading.lineHeight;

export type TextInputHandle = ComponentRef<typeof TextInput>;

interface QuickAddInputProps {
  ref: RefObject<TextInputHandle | null>;
  store: DraftStore;
  matches: readonly QuickAddMatch[];
  onSubmit: () => void;
}

/**
 * The title field. While it has `matches`, its own glyphs are transparent and a coloured copy is drawn behind
 * it, so the text that the keyboard is composing is never replaced.
 */
export function QuickAddInput({ ref, store, matches, onSubmit }: QuickAddInputProps): ReactElement {
  const { colours } = useTheme();
  const text = useStore(store, (draft) => draft.text);
  const isPreloading = useIsSheetPreloading();
  const isHighlighted = matches.length > 0;

  useEffect(() => {
    if (!isPreloading) ref.current?.focus();
  }, [isPreloading, ref]);

  // Not `readOnly`: Android runs `focus()` before the prop update that would enable the input again.
  function rejectHiddenFocus(): void {
    if (isPreloading) ref.current?.blur();
  }

  return (
    <View>
      {isHighlighted && (
        <Typography
          aria-hidden
          variant="heading"
          textBreakStrategy="simple"
          style={[styles.text, styles.copy]}
        >
          {matches.map(({ field, start, end }, index) => (
            <Fragment key={field}>
              {text.slice(matches[index - 1]?.end ?? 0, start)}
              <Text style={{ color: colours.accentForeground }}>{text.slice(start, end)}</Text>
            </Fragment>
          ))}
          {text.slice(matches.at(-1)?.end)}
        </Typography>
      )}
      <BareTextInput
        ref={ref}
        label="Task title"
        placeholder="Try “Gym Friday 6pm”"
        variant="heading"
        value={text}
        onChangeText={(nextText) => store.setState({ text: nextText })}
        onSubmitEditing={onSubmit}
        autoFocus={!isPreloading}
        onFocus={rejectHiddenFocus}
        multiline
        scrollEnabled={!isHighlighted}
        submitBehavior="submit"
        returnKeyType="done"
        textBreakStrategy="simple"
        style={[styles.text, isHighlighted ? styles.transparent : styles.scrollable]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  text: {
    minHeight: layout.minTouchTarget,
    paddingVertical: spacing.sm,
    fontFamily: fontFamilies.medium,
    textAlignVertical: 'top',
  },
  copy: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
  transparent: { color: 'transparent' },
  scrollable: { maxHeight: MAX_INPUT_HEIGHT },
});
