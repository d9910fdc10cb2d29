import { useRef, useState, type ComponentRef, type ReactElement } from 'react';
import { View, type StyleProp, type TextInput, type ViewStyle } from 'react-native';
import { createThemedStyles } from '../theme/createThemedStyles';
import { layout } from '../theme/layout';
import { radii } from '../theme/radii';
import { spacing } from '../theme/spacing';
import { BareTextInput } from './BareTextInput';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface SearchFieldProps {
  /** The placeholder, and the name that a screen reader announces. */
  label: string;
  onChangeText: (text: string) => void;
  autoFocus?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Holds its own text, so it can be used inside a sheet. */
export function SearchField({ label, onChangeText, autoFocus, style }: SearchFieldProps): ReactElement {
  const styles = useStyles();
  const [text, setText] = useState('');
  const inputRef = useRef<ComponentRef<typeof TextInput>>(null);

  function changeText(nextText: string): void {
    setText(nextText);
    onChangeText(nextText);
  }

  function clearText(): void {
    changeText('');
    inputRef.current?.focus();
  }

  return (
    <View style={[styles.field, style]}>
      <Icon name="search" size="sm" tone="secondary" />
      <BareTextInput
        ref={inputRef}
        label={label}
        placeholder={label}
        value={text}
        onChangeText={changeText}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        style={styles.input}
      />
      {text !== '' && <IconButton icon="x" label="Clear search" variant="plain" onPress={clearText} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colours }) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    borderRadius: radii.pill,
    backgroundColor: colours.surfaceRaised,
  },
  input: { flex: 1, minHeight: layout.minTouchTarget, marginLeft: spacing.sm },
}));
