import { daysInWeek } from 'date-fns/constants';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { countDaysBetween, type IsoDate } from '../../domain/dates/isoDate';
import { Card } from '../../ui/primitives/Card';
import { Typography } from '../../ui/primitives/Typography';
import { spacing } from '../../ui/theme/spacing';
import { UserAvatar } from '../avatar';

const AVATAR_SIZE = 64;

interface FirstWeekCardProps {
  firstDate: IsoDate;
  today: IsoDate;
}

/** Explains the nearly empty calendar. Renders nothing from the eighth day on. */
export function FirstWeekCard({ firstDate, today }: FirstWeekCardProps): ReactElement | null {
  const dayNumber = countDaysBetween(firstDate, today) + 1;
  if (dayNumber > daysInWeek) return null;
  return (
    <Card accessible style={styles.card}>
      <UserAvatar size={AVATAR_SIZE} expression="happy" />
      <View style={styles.texts}>
        <Typography variant="bodyStrong">Day {dayNumber} of your first week</Typography>
        <Typography variant="bodySmall" tone="secondary">
          Each day adds a square. Plan and finish tasks to colour it in.
        </Typography>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginBottom: spacing.md,
    padding: spacing.md,
  },
  texts: { flex: 1 },
});
