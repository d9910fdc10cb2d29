import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatPlanTerms } from '../../domain/subscription/planLabels';
import type { RootNavigation } from '../../navigation/routes';
import { ActionFooter } from '../../ui/primitives/ActionFooter';
import { Button } from '../../ui/primitives/Button';
import { Typography } from '../../ui/primitives/Typography';
import { spacing } from '../../ui/theme/spacing';
import { OutcomeBanner } from './OutcomeBanner';
import type { PaywallState } from './usePaywall';

const LEGAL_ROUTE_NAMES = ['Terms', 'Privacy'] as const;

/** The footer does not scroll, and larger terms would leave no room for the plans on a small phone. */
const MAX_TERMS_FONT_SCALE = 1.35;

interface PaywallFooterProps {
  paywall: PaywallState;
  hasDivider: boolean;
}

export function PaywallFooter({ paywall, hasDivider }: PaywallFooterProps): ReactElement {
  const navigation = useNavigation<RootNavigation>();
  const { plans, selectedPlan, outcome, activeRequest, startPurchase, startRestore } = paywall;
  const banner = outcome && <OutcomeBanner outcome={outcome} />;
  const restoreProps = {
    label: 'Restore',
    isLoading: activeRequest === 'restore',
    isDisabled: activeRequest === 'purchase',
    onPress: startRestore,
  };

  if (plans?.length === 0) {
    return (
      <ActionFooter hasDivider={hasDivider}>
        {banner}
        <Button {...restoreProps} variant="secondary" />
      </ActionFooter>
    );
  }
  return (
    <ActionFooter hasDivider={hasDivider}>
      {banner}
      {selectedPlan && (
        <Typography
          variant="footnote"
          tone="secondary"
          align="center"
          maxFontSizeMultiplier={MAX_TERMS_FONT_SCALE}
        >
          {formatPlanTerms(selectedPlan)}. Renews automatically until you cancel in your store account.
          Inktrail works without Pro.
        </Typography>
      )}
      <Button
        label="Subscribe"
        isLoading={activeRequest === 'purchase'}
        isDisabled={!selectedPlan || activeRequest === 'restore' || outcome === 'pending'}
        onPress={() => {
          if (selectedPlan) startPurchase(selectedPlan.id);
        }}
      />
      <View style={styles.links}>
        <Button {...restoreProps} variant="text" size="small" />
        {LEGAL_ROUTE_NAMES.map((routeName) => (
          <Button
            key={routeName}
            label={routeName}
            variant="text"
            size="small"
            tone="secondary"
            onPress={() => navigation.navigate(routeName)}
          />
        ))}
      </View>
    </ActionFooter>
  );
}

const styles = StyleSheet.create({
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.sm,
    marginVertical: -spacing.sm,
  },
});
