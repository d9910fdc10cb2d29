import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MAX_DAY_START_HOUR } from '../../domain/dates/plannerDate';
import { Sheet } from '../../ui/overlays/Sheet';
import { Chip } from '../../ui/primitives/Chip';
import { Typography } from '../../ui/primitives/Typography';
import { spacing } from '../../ui/theme/spacing';
import { useIsTextLarge } from '../../ui/theme/useIsTextLarge';

const DAY_START_HOURS = Array.from({ length: MAX_DAY_START_HOUR + 1 }, (_, hour) => hour);

interface DayStartPickerProps {
  isOpen: boolean;
  onClose: () => void;
  value: number;
  onChange: (hour: number) => void;
  formatHour: (hour: number) => string;
}

export function DayStartPicker({
  isOpen,
  onClose,
  value,
  onChange,
  formatHour,
}: DayStartPickerProps): ReactElement {
  const isTextLarge = useIsTextLarge();

  function selectHour(hour: number): void {
    onClose();
    onChange(hour);
  }

  return (
    <Sheet title="Day starts at" isOpen={isOpen} onClose={onClose}>
      <Typography variant="bodySmall" tone="secondary">
        Pick an hour when you’re usually asleep. That’s when Today and Momentum start afresh.
      </Typography>
      <View role="radiogroup" aria-label="Hour" style={styles.grid}>
        {DAY_START_HOURS.map((hour) => (
          <View key={hour} style={[styles.cell, isTextLarge && styles.wideCell]}>
            <Chip
              role="radio"
              label={formatHour(hour)}
              isSelected={hour === value}
              onPress={() => selectHour(hour)}
            />
          </View>
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, marginTop: spacing.md },
  cell: { flexGrow: 1, flexBasis: '30%' },
  wideCell: { flexBasis: '45%' },
});
