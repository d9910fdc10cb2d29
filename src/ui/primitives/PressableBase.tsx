import { useState, type ReactElement, type ReactNode } from 'react';
import { Platform, Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated from 'react-native-reanimated';
import { createThemedStyles } from '../theme/createThemedStyles';
import { layout } from '../theme/layout';
import { motion } from '../theme/motion';
import { useSpringTransition } from '../theme/useSpringTransition';
import { useTheme } from '../theme/useTheme';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

/** A touch that starts a scroll is cancelled within this time, so its row does not flash. */
const HIGHLIGHT_DELAY_MS = 80;

interface PressableBaseProps extends Omit<
  PressableProps,
  'children' | 'style' | 'disabled' | 'onPressIn' | 'onPressOut'
> {
  /** The name that a screen reader announces. */
  label: string;
  /**
   * `highlight` tints a full-width row. `platform`, for the tab bar and on/off controls, is Android's
   * native ripple and dims on iOS. Neither mounts an animated component.
   */
  feedback?: 'scale' | 'highlight' | 'platform';
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function PressableBase({
  label,
  feedback = 'scale',
  isDisabled = false,
  style,
  ...pressableProps
}: PressableBaseProps): ReactElement {
  const styles = useStyles();
  const { colours } = useTheme();
  const transition = useSpringTransition();
  const [isPressed, setIsPressed] = useState(false);
  const sharedProps = {
    role: 'button',
    'aria-label': label,
    disabled: isDisabled,
    ...pressableProps,
  } satisfies PressableProps;
  const pressHandlers = { onPressIn: () => setIsPressed(true), onPressOut: () => setIsPressed(false) };
  const baseStyle = [styles.target, style, isDisabled && styles.disabled];

  if (feedback === 'platform') {
    const ripple = {
      color: colours.pressedOverlay,
      borderless: true,
      foreground: true,
      radius: layout.minTouchTarget / 2,
    };
    return (
      <Pressable
        {...sharedProps}
        android_ripple={ripple}
        style={Platform.OS === 'ios' ? ({ pressed }) => [baseStyle, pressed && styles.dimmed] : baseStyle}
      />
    );
  }
  if (feedback === 'highlight') {
    return (
      <Pressable
        {...sharedProps}
        {...pressHandlers}
        unstable_pressDelay={HIGHLIGHT_DELAY_MS}
        style={[baseStyle, isPressed && styles.highlighted]}
      />
    );
  }
  const pressedStyle = transition ? [styles.dimmed, styles.scaled] : styles.dimmed;
  return (
    <AnimatedPressable
      {...sharedProps}
      {...pressHandlers}
      style={[styles.unscaled, baseStyle, transition, isPressed && pressedStyle]}
    />
  );
}

const useStyles = createThemedStyles(({ colours }) => ({
  target: { minWidth: layout.minTouchTarget, minHeight: layout.minTouchTarget },
  disabled: { opacity: 0.45 },
  highlighted: { backgroundColor: colours.pressedOverlay },
  dimmed: { opacity: 0.8 },
  unscaled: { transform: [{ scale: 1 }] },
  scaled: { transform: [{ scale: motion.pressedScale }] },
}));
