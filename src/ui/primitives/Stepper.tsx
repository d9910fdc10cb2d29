import type { ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { createThemedStyles } from '../theme/createThemedStyles';
import { layout } from '../theme/layout';
import { radii } from '../theme/radii';
import { spacing } from '../theme/spacing';
import { Icon } from './Icon';
import { PressableBase } from './PressableBase';
import { Typography } from './Typography';

interface StepperProps {
  /** Completes the button names "Decrease <label>" and "Increase <label>". */
  label: string;
  value: number;
  min: number;
  max: number;
  onChange: (value: number) => void;
}

export function Stepper({ label, value, min, max, onChange }: StepperProps): ReactElement {
  const styles = useStyles();

  function changeValue(nextValue: number): void {
    onChange(nextValue);
    AccessibilityInfo.announceForAccessibility(`${label} ${nextValue}`);
  }

  return (
    <View style={styles.stepper}>
      <PressableBase
        label={`Decrease ${label}`}
        isDisabled={value <= min}
        onPress={() => changeValue(value - 1)}
        style={styles.centred}
      >
        <View style={[styles.centred, styles.button]}>
          <Icon name="minus" size="sm" />
        </View>
      </PressableBase>
      <Typography variant="bodyStrong" align="center" style={styles.value}>
        {value}
      </Typography>
      <PressableBase
        label={`Increase ${label}`}
        isDisabled={value >= max}
        onPress={() => changeValue(value + 1)}
        style={styles.centred}
      >
        <View style={[styles.centred, styles.button]}>
          <Icon name="plus" size="sm" />
        </View>
      </PressableBase>
    </View>
  );
}

const useStyles = createThemedStyles(({ colours }) => ({
  stepper: { flexDirection: 'row', alignItems: 'center' },
  centred: { alignItems: 'center', justifyContent: 'center' },
  button: {
    width: layout.compactControlSize,
    height: layout.compactControlSize,
    borderRadius: radii.md,
    backgroundColor: colours.surfaceRaised,
  },
  value: { minWidth: spacing.xxl },
}));
