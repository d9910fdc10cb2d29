import type { ReactElement } from 'react';
import { View } from 'react-native';
import { PressableBase } from '../../ui/primitives/PressableBase';
import { Typography } from '../../ui/primitives/Typography';
import { createThemedStyles } from '../../ui/theme/createThemedStyles';
import { radii } from '../../ui/theme/radii';
import { spacing } from '../../ui/theme/spacing';
import { MAX_HEADER_FONT_SCALE } from '../../ui/theme/textVariants';

/** Just below one sixth, so that rounding never wraps the sixth cell. */
const CELL_WIDTH = '16.6%';

interface NumberGridProps {
  /** Names the group, and each cell as "<label> <text>". */
  label: string;
  options: readonly { value: number; text: string }[];
  value: number;
  onChange: (value: number) => void;
}

/** A single choice in rows of six. */
export function NumberGrid({ label, options, value, onChange }: NumberGridProps): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.grid}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <PressableBase
            key={option.text}
            label={`${label} ${option.text}`}
            role="radio"
            aria-checked={isSelected}
            feedback="highlight"
            onPress={() => onChange(option.value)}
            style={styles.cell}
          >
            {isSelected && <View style={styles.selection} />}
            <Typography
              variant={isSelected ? 'bodyStrong' : 'bodyMedium'}
              tone={isSelected ? 'onAccent' : 'primary'}
              maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
            >
              {option.text}
            </Typography>
          </PressableBase>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colours }) => ({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    borderRadius: radii.lg,
    backgroundColor: colours.surfaceRaised,
  },
  cell: { width: CELL_WIDTH, alignItems: 'center', justifyContent: 'center', borderRadius: radii.lg },
  selection: {
    position: 'absolute',
    inset: spacing.xs,
    borderRadius: radii.md,
    backgroundColor: colours.accent,
  },
}));
