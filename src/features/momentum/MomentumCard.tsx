import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { Icon } from '../../ui/primitives/Icon';
import { PressableBase } from '../../ui/primitives/PressableBase';
import { Typography } from '../../ui/primitives/Typography';
import { createThemedStyles } from '../../ui/theme/createThemedStyles';
import { layout } from '../../ui/theme/layout';
import { radii } from '../../ui/theme/radii';
import { spacing } from '../../ui/theme/spacing';
import { useSession } from '../session';
import { MomentumPartMeter } from './MomentumPartMeter';
import { MOMENTUM_PARTS } from './momentumParts';
import { MomentumRing } from './MomentumRing';
import { MomentumSheet } from './MomentumSheet';

/** Today's score with its three parts. Pressing it opens the explanation. */
export function MomentumCard(): ReactElement {
  const day = useSession((state) => state.todayMomentum);
  const styles = useStyles();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const partLabels = MOMENTUM_PARTS.map(
    ({ label, field, maxPoints }) => `${label} ${day[field]}/${maxPoints}`,
  );

  return (
    <>
      <PressableBase
        label={[`${day.total} Momentum`, ...partLabels].join(', ')}
        accessibilityHint="Explains today’s score"
        onPress={() => setIsSheetOpen(true)}
        style={styles.card}
      >
        <MomentumRing total={day.total} />
        <View style={styles.details}>
          <View style={styles.titleRow}>
            <Typography variant="subheading">Momentum</Typography>
            <Icon name="chevron-right" tone="secondary" />
          </View>
          <View style={styles.parts}>
            {MOMENTUM_PARTS.map(({ field, label, maxPoints }) => (
              <MomentumPartMeter key={field} label={label} points={day[field]} maxPoints={maxPoints} />
            ))}
          </View>
        </View>
      </PressableBase>
      <MomentumSheet day={day} isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </>
  );
}

const useStyles = createThemedStyles(({ colours }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderWidth: layout.borderWidth,
    borderColor: colours.border,
    borderRadius: radii.xl,
    backgroundColor: colours.surface,
  },
  details: { flex: 1, gap: spacing.sm },
  titleRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  parts: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
}));
