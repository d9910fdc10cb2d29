import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { useTheme } from '../theme/useTheme';

export function Scrim({ onPress }: { onPress: (() => void) | undefined }): ReactElement {
  const { colours } = useTheme();
  return (
    <Pressable
      role="button"
      aria-label="Dismiss"
      onPress={onPress}
      style={[StyleSheet.absoluteFill, { backgroundColor: colours.scrim }]}
    />
  );
}
