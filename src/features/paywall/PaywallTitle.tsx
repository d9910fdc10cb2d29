import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatIsoDate } from '../../domain/dates/dateLabels';
import { FREE_IMPORTS_PER_MONTH } from '../../domain/quota/importQuota';
import type { PaywallReason } from '../../navigation/routes';
import { Typography } from '../../ui/primitives/Typography';
import { spacing } from '../../ui/theme/spacing';
import { useImportQuota } from './useImportQuota';

const REASON_MESSAGES: Record<PaywallReason, string> = {
  quota: `You’ve used this month’s ${FREE_IMPORTS_PER_MONTH} free imports.`,
  history: 'Your Momentum history comes with Pro.',
  board: 'This adventure board comes with Pro.',
  cosmetic: 'Pro opens up premium items, priced in coins.',
  settings: 'More to scan, explore and look back on.',
};

export function PaywallTitle({ reason }: { reason: PaywallReason }): ReactElement {
  const quota = useImportQuota();
  return (
    <View style={styles.titles}>
      <Typography role="heading" variant="title" align="center">
        Inktrail Pro
      </Typography>
      <Typography variant="bodySmall" tone="secondary" align="center">
        {REASON_MESSAGES[reason]}
        {reason === 'quota' && quota && `\nThey reset on ${formatIsoDate(quota.resetDate, 'd MMMM')}.`}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({ titles: { gap: spacing.xs } });
