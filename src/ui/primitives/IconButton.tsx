import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import type { Colours } from '../theme/colours';
import { createThemedStyles } from '../theme/createThemedStyles';
import { layout } from '../theme/layout';
import { radii } from '../theme/radii';
import { useTheme } from '../theme/useTheme';
import { Icon, type IconName } from './Icon';
import { PressableBase } from './PressableBase';

const LARGE_DIAMETER = 56;

const ICON_COLOURS = {
  plain: 'textSecondary',
  raised: 'text',
  surface: 'text',
  accent: 'onAccent',
  overLightScene: 'onLightScene',
  overDarkScene: 'onDarkScene',
} as const satisfies Record<string, keyof Colours>;

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: keyof typeof ICON_COLOURS;
  size?: 'medium' | 'large';
  /** Overrides the icon colour of `variant`. */
  colour?: string;
  isDisabled?: boolean;
  'aria-expanded'?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  variant = 'raised',
  size = 'medium',
  colour,
  style,
  ...pressableProps
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  const { colours } = useTheme();
  return (
    <PressableBase {...pressableProps} style={[styles.button, styles[size], styles[variant], style]}>
      <Icon
        name={icon}
        size={size === 'large' ? 'lg' : 'md'}
        colour={colour ?? colours[ICON_COLOURS[variant]]}
      />
    </PressableBase>
  );
}

const useStyles = createThemedStyles(({ colours, shadows }) => ({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  medium: { width: layout.minTouchTarget, height: layout.minTouchTarget },
  large: { width: LARGE_DIAMETER, height: LARGE_DIAMETER },
  plain: {},
  raised: { backgroundColor: colours.surfaceRaised },
  surface: {
    backgroundColor: colours.surface,
    borderWidth: layout.borderWidth,
    borderColor: colours.border,
    boxShadow: shadows.floating,
  },
  accent: { backgroundColor: colours.accent, boxShadow: shadows.accent },
  overLightScene: { backgroundColor: colours.lightSceneControl },
  overDarkScene: { backgroundColor: colours.darkSceneControl },
}));
