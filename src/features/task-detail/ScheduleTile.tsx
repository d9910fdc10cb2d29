import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../ui/primitives/Card';
import { Icon, type IconName } from '../../ui/primitives/Icon';
import { PressableBase } from '../../ui/primitives/PressableBase';
import { Typography } from '../../ui/primitives/Typography';
import { spacing } from '../../ui/theme/spacing';
import type { Tone } from '../../ui/theme/Theme';

interface ScheduleTileProps {
  label: string;
  icon: IconName;
  value: string | null;
  tone?: Tone;
  onPress: () => void;
}

export function ScheduleTile({ label, icon, value, tone, onPress }: ScheduleTileProps): ReactElement {
  const valueLabel = value ?? 'None';
  return (
    <PressableBase label={`${label}, ${valueLabel}`} onPress={onPress} style={styles.tile}>
      <Card style={styles.card}>
        <Icon name={icon} tone="secondary" />
        <View style={styles.texts}>
          <Typography variant="caption" tone="secondary">
            {label}
          </Typography>
          <Typography variant="bodyStrong" tone={value === null ? 'secondary' : tone}>
            {valueLabel}
          </Typography>
        </View>
      </Card>
    </PressableBase>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, minWidth: '47%', maxWidth: '100%' },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
    paddingRight: spacing.xs,
  },
  texts: { flexShrink: 1 },
});
