import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Plan } from '../../domain/subscription/Plan';
import { Card } from '../../ui/primitives/Card';
import { Icon } from '../../ui/primitives/Icon';
import { LoadingState } from '../../ui/primitives/LoadingState';
import { Typography } from '../../ui/primitives/Typography';
import { spacing } from '../../ui/theme/spacing';
import { PlanOption } from './PlanOption';

/** The height of two plans, so that the layout does not shift when they arrive. */
const PLACEHOLDER_HEIGHT = 132;

interface PlanListProps {
  /** Undefined while loading, and empty when the store did not answer. */
  plans: readonly Plan[] | undefined;
  selectedPlanId: string | undefined;
  onSelect: (planId: string) => void;
}

export function PlanList({ plans, selectedPlanId, onSelect }: PlanListProps): ReactElement {
  if (!plans) {
    return (
      <Card style={styles.placeholder}>
        <LoadingState label="Loading plans" />
      </Card>
    );
  }
  if (plans.length === 0) {
    return (
      <Card accessible style={styles.placeholder}>
        <Icon name="cloud-off" size="lg" tone="secondary" />
        <Typography variant="bodyStrong" align="center">
          Plans didn’t load
        </Typography>
        <Typography variant="bodySmall" tone="secondary" align="center">
          The store isn’t answering. Try again later.
        </Typography>
      </Card>
    );
  }
  return (
    <View role="radiogroup" aria-label="Plans" style={styles.list}>
      {plans.map((plan) => (
        <PlanOption
          key={plan.id}
          plan={plan}
          isSelected={plan.id === selectedPlanId}
          onPress={() => onSelect(plan.id)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
  placeholder: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: PLACEHOLDER_HEIGHT,
    paddingVertical: spacing.md,
  },
});
