import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import type { RootScreenProps } from '../../navigation/routes';
import { Screen } from '../../ui/primitives/Screen';
import { spacing } from '../../ui/theme/spacing';
import { useIsTextLarge } from '../../ui/theme/useIsTextLarge';
import { BenefitList } from './BenefitList';
import { PaywallFooter } from './PaywallFooter';
import { PaywallHeader } from './PaywallHeader';
import { PaywallTitle } from './PaywallTitle';
import { PlanList } from './PlanList';
import { usePaywall } from './usePaywall';

/** On a shorter screen the header shrinks and the plans come first, so the prices need no scrolling. */
const MIN_REGULAR_HEIGHT = 780;

export function PaywallScreen({ navigation, route }: RootScreenProps<'Paywall'>): ReactElement {
  const paywall = usePaywall();
  const isCompact = useSafeAreaFrame().height < MIN_REGULAR_HEIGHT;
  // With large text, a fixed footer would leave no room for the plans.
  const isFooterFixed = !useIsTextLarge();
  const footer = <PaywallFooter paywall={paywall} hasDivider={isFooterFixed && isCompact} />;
  return (
    <Screen edges={[]}>
      <PaywallHeader isCompact={isCompact} onClose={() => navigation.goBack()} />
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.scrollContent}>
        <View style={styles.body}>
          <PaywallTitle reason={route.params.reason} />
          {!isCompact && <BenefitList />}
          <PlanList
            plans={paywall.plans}
            selectedPlanId={paywall.selectedPlan?.id}
            onSelect={paywall.selectPlan}
          />
          {isCompact && <BenefitList />}
        </View>
        {!isFooterFixed && footer}
      </ScrollView>
      {isFooterFixed && footer}
    </Screen>
  );
}

const styles = StyleSheet.create({
  scrollContent: { flexGrow: 1 },
  body: { flexGrow: 1, gap: spacing.lg, paddingHorizontal: spacing.gutter, paddingBottom: spacing.md },
});
