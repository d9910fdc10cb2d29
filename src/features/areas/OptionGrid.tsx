import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { PressableBase } from '../../ui/primitives/PressableBase';
import { Typography } from '../../ui/primitives/Typography';
import { layout } from '../../ui/theme/layout';
import { spacing } from '../../ui/theme/spacing';

const WIDE_COLUMN_COUNT = 8;
const NARROW_COLUMN_COUNT = 4;
const MIN_WIDE_SCREEN_WIDTH = WIDE_COLUMN_COUNT * layout.minTouchTarget + 2 * spacing.xs;

interface OptionGridProps<Option extends string> {
  label: string;
  options: readonly Option[];
  /** The names that a screen reader announces. */
  optionLabels: Record<Option, string>;
  value: Option;
  onChange: (option: Option) => void;
  renderOption: (option: Option, isSelected: boolean) => ReactElement;
}

/** A full-width radio group of drawn options. Its columns halve when touch targets would be too narrow. */
export function OptionGrid<Option extends string>({
  label,
  options,
  optionLabels,
  value,
  onChange,
  renderOption,
}: OptionGridProps<Option>): ReactElement {
  const { width: screenWidth } = useSafeAreaFrame();
  const columnCount = screenWidth >= MIN_WIDE_SCREEN_WIDTH ? WIDE_COLUMN_COUNT : NARROW_COLUMN_COUNT;
  return (
    <View style={styles.field}>
      <Typography variant="label" tone="secondary">
        {label}
      </Typography>
      <View
        role="radiogroup"
        aria-label={label}
        style={[styles.grid, { minWidth: columnCount * layout.minTouchTarget }]}
      >
        {options.map((option) => (
          <PressableBase
            key={option}
            role="radio"
            label={optionLabels[option]}
            aria-checked={option === value}
            onPress={() => onChange(option)}
            style={[styles.option, { width: `${100 / columnCount}%` }]}
          >
            {renderOption(option, option === value)}
          </PressableBase>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs, paddingTop: spacing.lg },
  grid: { width: '100%', alignSelf: 'center', flexDirection: 'row', flexWrap: 'wrap' },
  option: { alignItems: 'center', justifyContent: 'center' },
});
