import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatIsoDate } from '../../domain/dates/dateLabels';
import { MAX_MOMENTUM, type MomentumDay } from '../../domain/momentum/momentum';
import { Sheet } from '../../ui/overlays/Sheet';
import { Typography } from '../../ui/primitives/Typography';
import { spacing } from '../../ui/theme/spacing';
import { MomentumBreakdown } from '../momentum';
import { useSession } from '../session';

interface DaySheetProps {
  day: MomentumDay;
  onClose: () => void;
}

export function DaySheet({ day, onClose }: DaySheetProps): ReactElement {
  const isToday = useSession((state) => state.today === day.date);
  return (
    <Sheet isOpen title={formatIsoDate(day.date, 'EEEE d MMMM')} onClose={onClose}>
      <View accessible style={styles.total}>
        <Typography variant="largeTitle" tone="accent">
          {day.total}
        </Typography>
        <Typography tone="secondary">
          out of {MAX_MOMENTUM}
          {isToday && ' so far'}
        </Typography>
      </View>
      <MomentumBreakdown day={day} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  total: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
    marginBottom: spacing.md,
  },
});
