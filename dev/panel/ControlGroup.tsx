import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { DEV_PALETTE } from './devPalette';

interface ControlGroupProps {
  label: string;
  role?: 'group' | 'radiogroup';
  children: ReactNode;
}

export function ControlGroup({ label, role = 'group', children }: ControlGroupProps): ReactElement {
  return (
    <View style={styles.group}>
      <Text style={styles.label}>{label}</Text>
      <View role={role} aria-label={label} style={styles.controls}>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: 6 },
  label: { color: DEV_PALETTE.textSecondary, fontSize: 12 },
  controls: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
