import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { MomentumDay } from '../../domain/momentum/momentum';
import type { RootNavigation } from '../../navigation/routes';
import { Sheet } from '../../ui/overlays/Sheet';
import { Button } from '../../ui/primitives/Button';
import { Typography } from '../../ui/primitives/Typography';
import { spacing } from '../../ui/theme/spacing';
import { useRequirePro } from '../paywall';
import { useIsPro } from '../session';
import { MomentumBreakdown } from './MomentumBreakdown';
import { MomentumRing } from './MomentumRing';

interface MomentumSheetProps {
  day: MomentumDay;
  isOpen: boolean;
  onClose: () => void;
}

export function MomentumSheet({ day, isOpen, onClose }: MomentumSheetProps): ReactElement {
  const navigation = useNavigation<RootNavigation>();
  const isPro = useIsPro();
  const requirePro = useRequirePro();

  function openHistory(): void {
    onClose();
    requirePro('history', () => navigation.navigate('History'));
  }

  return (
    <Sheet
      title="Today’s Momentum"
      isOpen={isOpen}
      onClose={onClose}
      footer={
        <Button
          label={isPro ? 'See your history' : 'Unlock your history'}
          icon={isPro ? 'bar-chart-2' : 'lock'}
          variant="secondary"
          onPress={openHistory}
        />
      }
    >
      <View style={styles.summary}>
        <MomentumRing total={day.total} />
        <Typography variant="bodySmall" tone="secondary" style={styles.summaryText}>
          A score out of 100 for planning your day and following through. Each new day starts fresh.
        </Typography>
      </View>
      <MomentumBreakdown day={day} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg, marginBottom: spacing.lg },
  summaryText: { flex: 1 },
});
