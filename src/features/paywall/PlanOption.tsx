import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Plan } from '../../domain/subscription/Plan';
import {
  formatIntroOffer,
  formatPlanName,
  formatPlanPrice,
  formatPlanTerms,
} from '../../domain/subscription/planLabels';
import { CheckIndicator } from '../../ui/primitives/CheckIndicator';
import { PressableBase } from '../../ui/primitives/PressableBase';
import { Typography } from '../../ui/primitives/Typography';
import { createThemedStyles } from '../../ui/theme/createThemedStyles';
import { radii } from '../../ui/theme/radii';
import { spacing } from '../../ui/theme/spacing';

const MIN_HEIGHT = 62;
const BORDER_WIDTH = 2;

interface PlanOptionProps {
  plan: Plan;
  isSelected: boolean;
  onPress: () => void;
}

export function PlanOption({ plan, isSelected, onPress }: PlanOptionProps): ReactElement {
  const styles = useStyles();
  return (
    <PressableBase
      label={`${formatPlanName(plan)}, ${formatPlanTerms(plan)}`}
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.option, isSelected && styles.selected]}
    >
      <CheckIndicator isChecked={isSelected} />
      <View style={styles.texts}>
        <View style={styles.name}>
          <Typography variant="bodyStrong">{formatPlanName(plan)}</Typography>
          {plan.introOffer && (
            <Typography variant="caption" weight="medium" tone="accent">
              {formatIntroOffer(plan.introOffer)}
            </Typography>
          )}
        </View>
        <Typography variant="subheading">{formatPlanPrice(plan)}</Typography>
      </View>
    </PressableBase>
  );
}

const useStyles = createThemedStyles(({ colours }) => ({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: MIN_HEIGHT,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.lg,
    borderWidth: BORDER_WIDTH,
    borderColor: colours.border,
    backgroundColor: colours.surface,
  },
  selected: { borderColor: colours.accentForeground, backgroundColor: colours.accentContainer },
  // The price moves below the name when the two do not fit side by side.
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  name: { flexShrink: 1 },
}));
