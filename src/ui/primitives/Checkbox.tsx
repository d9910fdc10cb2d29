import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { radii } from '../theme/radii';
import { CheckIndicator } from './CheckIndicator';
import { PressableBase } from './PressableBase';

interface CheckboxProps {
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
  /** The fill when checked. Defaults to `accentForeground`. */
  colour?: string;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A 24-point circle centred in a 44-point touch target. */
export function Checkbox({
  label,
  isChecked,
  onChange,
  colour,
  isDisabled,
  style,
}: CheckboxProps): ReactElement {
  return (
    <PressableBase
      label={label}
      role="checkbox"
      feedback="platform"
      aria-checked={isChecked}
      isDisabled={isDisabled}
      onPress={() => onChange(!isChecked)}
      style={[styles.target, style]}
    >
      <CheckIndicator isChecked={isChecked} colour={colour} />
    </PressableBase>
  );
}

const styles = StyleSheet.create({
  target: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
