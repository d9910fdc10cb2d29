import { minutesInDay, minutesInHour } from 'date-fns/constants';
import type { ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { createClockTime, parseClockTime, type ClockTime } from '../../domain/dates/clockTime';
import { formatClockTime } from '../../domain/dates/dateLabels';
import { IconButton } from '../../ui/primitives/IconButton';
import { SectionLabel } from '../../ui/primitives/SectionLabel';
import { SegmentedControl } from '../../ui/primitives/SegmentedControl';
import { Typography } from '../../ui/primitives/Typography';
import { spacing } from '../../ui/theme/spacing';
import { MAX_HEADER_FONT_SCALE } from '../../ui/theme/textVariants';
import { useIsSmallScreen } from '../../ui/theme/useIsSmallScreen';
import { NumberGrid } from './NumberGrid';

const HOURS_PER_DAY = 24;
const HOURS_PER_PERIOD = 12;
const MINUTE_STEP = 5;
const PERIOD_OPTIONS = [
  { label: 'AM', value: 0 },
  { label: 'PM', value: HOURS_PER_PERIOD },
];
const FULL_DAY_HOUR_OPTIONS = createTwoDigitOptions(HOURS_PER_DAY, 1);
const MINUTE_OPTIONS = createTwoDigitOptions(minutesInHour / MINUTE_STEP, MINUTE_STEP);

interface TimeEditorProps {
  time: ClockTime;
  uses24HourClock: boolean;
  onChange: (time: ClockTime) => void;
}

/** One tap sets the hour and one the nearest five minutes. The buttons beside the time reach the rest. */
export function TimeEditor({ time, uses24HourClock, onChange }: TimeEditorProps): ReactElement {
  const { hour, minute } = parseClockTime(time);
  const periodStartHour = hour - (hour % HOURS_PER_PERIOD);
  const periodHourOptions = Array.from({ length: HOURS_PER_PERIOD }, (_, index) => ({
    value: periodStartHour + index,
    text: String(index || HOURS_PER_PERIOD),
  }));

  function addMinutes(minuteCount: number): void {
    const minuteOfDay = (hour * minutesInHour + minute + minuteCount + minutesInDay) % minutesInDay;
    const nextTime = createClockTime(Math.floor(minuteOfDay / minutesInHour), minuteOfDay % minutesInHour);
    onChange(nextTime);
    AccessibilityInfo.announceForAccessibility(formatClockTime(nextTime, uses24HourClock));
  }

  return (
    <View>
      <View style={styles.display}>
        <IconButton icon="minus" label="One minute earlier" onPress={() => addMinutes(-1)} />
        <Typography variant="largeTitle" maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}>
          {formatClockTime(time, uses24HourClock)}
        </Typography>
        <IconButton icon="plus" label="One minute later" onPress={() => addMinutes(1)} />
      </View>
      <GridLabel label="Hour" />
      <View style={styles.hours}>
        {!uses24HourClock && (
          <SegmentedControl
            label="AM or PM"
            options={PERIOD_OPTIONS}
            value={periodStartHour}
            onChange={(startHour) => onChange(createClockTime(startHour + (hour % HOURS_PER_PERIOD), minute))}
          />
        )}
        <NumberGrid
          label="Hour"
          options={uses24HourClock ? FULL_DAY_HOUR_OPTIONS : periodHourOptions}
          value={hour}
          onChange={(nextHour) => onChange(createClockTime(nextHour, minute))}
        />
      </View>
      <GridLabel label="Minute" />
      <NumberGrid
        label="Minute"
        options={MINUTE_OPTIONS}
        value={minute}
        onChange={(nextMinute) => onChange(createClockTime(hour, nextMinute))}
      />
    </View>
  );
}

/** Leaves only a gap on a small screen, where the labels would push the last minutes out of view. */
function GridLabel({ label }: { label: string }): ReactElement {
  const isSmallScreen = useIsSmallScreen();
  return isSmallScreen ? (
    <View style={styles.gap} />
  ) : (
    <SectionLabel label={label} style={styles.sectionLabel} />
  );
}

function createTwoDigitOptions(length: number, step: number): { value: number; text: string }[] {
  return Array.from({ length }, (_, index) => ({
    value: index * step,
    text: String(index * step).padStart(2, '0'),
  }));
}

const styles = StyleSheet.create({
  display: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingTop: spacing.md,
  },
  sectionLabel: { paddingTop: spacing.md },
  gap: { height: spacing.sm },
  hours: { gap: spacing.sm },
});
