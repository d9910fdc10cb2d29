import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { BOARDS } from '../../domain/boards/boardCatalogue';
import { IconTile } from '../../ui/primitives/IconTile';
import { Typography } from '../../ui/primitives/Typography';
import { spacing } from '../../ui/theme/spacing';

const PREMIUM_BOARD_COUNT = BOARDS.filter((board) => board.isPremium).length;

const BENEFITS = [
  { icon: 'camera', label: 'Unlimited list imports' },
  { icon: 'map', label: `${PREMIUM_BOARD_COUNT} more adventure boards` },
  { icon: 'bar-chart-2', label: 'Your Momentum history' },
  { icon: 'star', label: 'Premium avatars and outfits' },
] as const;

export function BenefitList(): ReactElement {
  return (
    <View role="list" style={styles.list}>
      {BENEFITS.map(({ icon, label }) => (
        <View key={icon} role="listitem" style={styles.row}>
          <IconTile icon={icon} />
          <Typography variant="bodyMedium" style={styles.label}>
            {label}
          </Typography>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm, paddingHorizontal: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  label: { flex: 1 },
});
