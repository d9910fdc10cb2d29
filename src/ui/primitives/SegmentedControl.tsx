import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../theme/createThemedStyles';
import { radii } from '../theme/radii';
import { spacing } from '../theme/spacing';
import { PressableBase } from './PressableBase';
import { Typography } from './Typography';

const SEGMENT_INSET = 3;
/** Below 100, so that rounding never wraps the last segment. */
const SHARED_WIDTH_PERCENT = 96;

interface SegmentedControlProps<Value> {
  label: string;
  /** `colour` is the label's colour while that option is selected. */
  options: readonly { value: Value; label: string; colour?: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Segments share the width equally, and wrap when large text no longer fits in one row. */
export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  const minWidth = `${SHARED_WIDTH_PERCENT / options.length}%` as const;
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <PressableBase
            key={option.label}
            label={option.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, { minWidth }]}
          >
            {isSelected && <View style={styles.selection} />}
            <Typography
              variant="label"
              align="center"
              weight={isSelected ? 'semibold' : 'medium'}
              tone={isSelected ? 'primary' : 'secondary'}
              colour={isSelected ? option.colour : undefined}
            >
              {option.label}
            </Typography>
          </PressableBase>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colours, shadows }) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: radii.md + SEGMENT_INSET,
    backgroundColor: colours.surfaceRaised,
  },
  segment: { flexGrow: 1, maxWidth: '100%', justifyContent: 'center', padding: spacing.sm },
  selection: {
    position: 'absolute',
    inset: SEGMENT_INSET,
    borderRadius: radii.md,
    backgroundColor: colours.surface,
    boxShadow: shadows.subtle,
  },
}));
