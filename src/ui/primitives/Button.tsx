import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, View, type StyleProp, type ViewStyle } from 'react-native';
import { createThemedStyles } from '../theme/createThemedStyles';
import { layout } from '../theme/layout';
import { radii } from '../theme/radii';
import { spacing } from '../theme/spacing';
import type { Tone } from '../theme/Theme';
import { useTheme } from '../theme/useTheme';
import { Icon, type IconName } from './Icon';
import { PressableBase } from './PressableBase';
import { Typography } from './Typography';

export type ButtonVariant = 'primary' | 'secondary' | 'text' | 'danger';

const DEFAULT_TONES: Record<ButtonVariant, Tone> = {
  primary: 'onAccent',
  secondary: 'primary',
  text: 'accent',
  danger: 'onAccent',
};

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  size?: 'large' | 'medium' | 'small';
  /** Recolours the label of a `secondary` or `text` button. */
  tone?: Tone;
  icon?: IconName;
  /** Drawn after the label, such as a price. Describe it in `aria-label`. */
  trailing?: ReactNode;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  isDisabled?: boolean;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'large',
  tone,
  icon,
  trailing,
  isLoading = false,
  isDisabled = false,
  'aria-label': accessibleName,
  style,
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const colour = useTheme().toneColours[tone ?? DEFAULT_TONES[variant]];
  const isSmall = size === 'small';
  return (
    <PressableBase
      label={accessibleName ?? label}
      aria-busy={isLoading}
      isDisabled={isDisabled || isLoading}
      onPress={onPress}
      style={[styles.target, style]}
    >
      <View style={[styles.content, styles[size], styles[variant]]}>
        {isLoading && <ActivityIndicator aria-hidden color={colour} />}
        {!isLoading && icon && <Icon name={icon} size={isSmall ? 'sm' : 'md'} colour={colour} />}
        <Typography
          variant={isSmall ? 'label' : 'bodyStrong'}
          weight="semibold"
          colour={colour}
          align="center"
          style={styles.label}
        >
          {label}
        </Typography>
        {trailing}
      </View>
    </PressableBase>
  );
}

const useStyles = createThemedStyles(({ colours }) => ({
  target: { justifyContent: 'center', maxWidth: '100%' },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    borderRadius: radii.pill,
  },
  label: { flexShrink: 1 },
  large: { minHeight: layout.controlHeight, paddingHorizontal: spacing.xl },
  medium: { minHeight: layout.minTouchTarget, paddingHorizontal: spacing.xl },
  small: { minHeight: layout.compactControlSize, paddingHorizontal: spacing.lg },
  primary: { backgroundColor: colours.accent },
  secondary: { backgroundColor: colours.surfaceRaised },
  text: { paddingHorizontal: spacing.md },
  danger: { backgroundColor: colours.danger },
}));
