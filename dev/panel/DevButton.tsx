import type { ReactElement } from 'react';
import { Pressable, StyleSheet, Text } from 'react-native';
import { DEV_PALETTE } from './devPalette';

interface DevButtonProps {
  label: string;
  /** When defined, the button is a radio button. */
  isChecked?: boolean;
  onPress: () => void;
}

export function DevButton({ label, isChecked, onPress }: DevButtonProps): ReactElement {
  return (
    <Pressable
      role={isChecked === undefined ? 'button' : 'radio'}
      aria-checked={isChecked}
      onPress={onPress}
      style={({ pressed }) => [styles.button, isChecked && styles.checked, pressed && styles.pressed]}
    >
      <Text style={styles.label}>{label}</Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 44,
    minWidth: 44,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 12,
    borderRadius: 10,
    backgroundColor: DEV_PALETTE.control,
  },
  checked: { backgroundColor: DEV_PALETTE.selectedControl },
  pressed: { opacity: 0.7 },
  label: { color: DEV_PALETTE.text, fontSize: 13, fontWeight: '500' },
});
