import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';
import { createThemedStyles } from '../theme/createThemedStyles';
import { radii } from '../theme/radii';
import { useSpringTransition } from '../theme/useSpringTransition';
import { useTheme } from '../theme/useTheme';
import { Icon } from './Icon';

const DIAMETER = 24;

interface CheckIndicatorProps {
  isChecked: boolean;
  /** The fill when checked. Defaults to `accentForeground`. */
  colour?: string;
}

/** The drawing of `Checkbox` alone, for use inside a larger control. */
export function CheckIndicator({ isChecked, colour }: CheckIndicatorProps): ReactElement {
  const styles = useStyles();
  const { colours } = useTheme();
  const transition = useSpringTransition();
  const backgroundColor = colour ?? colours.accentForeground;
  return (
    <View style={styles.indicator}>
      {!isChecked && <View style={styles.outline} />}
      <Animated.View
        style={[styles.fill, { backgroundColor }, transition, isChecked ? styles.checked : styles.unchecked]}
      >
        {isChecked && <Icon name="check" size="sm" colour={colours.onForeground} />}
      </Animated.View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colours }) => ({
  indicator: { width: DIAMETER, height: DIAMETER },
  outline: {
    position: 'absolute',
    inset: 0,
    borderRadius: radii.pill,
    borderWidth: 1.5,
    borderColor: colours.controlBorder,
  },
  fill: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  checked: { opacity: 1, transform: [{ scale: 1 }] },
  unchecked: { opacity: 0, transform: [{ scale: 0.5 }] },
}));
