import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import type { IsoDate } from '../../domain/dates/isoDate';
import { Landscape } from '../../ui/illustrations/landscape/Landscape';
import type { TimeOfDay } from '../../ui/illustrations/landscape/timeOfDay';
import { spacing } from '../../ui/theme/spacing';
import { useTheme } from '../../ui/theme/useTheme';
import { UserAvatar } from '../avatar';
import { MomentumCard } from '../momentum';
import { AllDoneBanner } from './AllDoneBanner';
import { OverdueBanner } from './OverdueBanner';
import { TodayTitleBar } from './TodayTitleBar';
import type { PlanStatus } from './useTodayPlan';

/** Measured from the top safe-area inset. */
const LANDSCAPE_HEIGHT = 192;
const AVATAR_SIZE = 64;

interface TodayHeaderProps {
  today: IsoDate;
  timeOfDay: TimeOfDay;
  status: PlanStatus;
  overdueCount: number;
}

export function TodayHeader({ today, timeOfDay, status, overdueCount }: TodayHeaderProps): ReactElement {
  const { colours } = useTheme();
  const { top } = useSafeAreaInsets();
  const { width } = useSafeAreaFrame();
  const hasTasks = status === 'open' || status === 'done';
  return (
    <View style={[styles.header, { paddingTop: top + spacing.sm }]}>
      <Landscape
        timeOfDay={timeOfDay}
        width={width}
        height={top + LANDSCAPE_HEIGHT}
        backgroundColour={colours.background}
        style={styles.landscape}
      />
      <TodayTitleBar today={today} timeOfDay={timeOfDay} />
      <View style={styles.avatar}>
        {hasTasks && <UserAvatar size={AVATAR_SIZE} expression={status === 'done' ? 'happy' : 'idle'} />}
      </View>
      <View style={styles.cards}>
        <MomentumCard />
        {overdueCount > 0 && <OverdueBanner overdueCount={overdueCount} />}
        {status === 'done' && <AllDoneBanner />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.gutter },
  landscape: { position: 'absolute', top: 0, left: 0 },
  avatar: { alignSelf: 'flex-end', height: AVATAR_SIZE, marginRight: spacing.xxl, marginBottom: -spacing.xs },
  cards: { gap: spacing.md },
});
