import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createThemedStyles } from '../theme/createThemedStyles';
import { radii } from '../theme/radii';
import { spacing } from '../theme/spacing';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Typography } from './Typography';

const DEFAULT_ICONS = { info: 'info', warning: 'alert-triangle', danger: 'alert-circle' } as const;

interface BannerProps {
  message: string;
  tone?: keyof typeof DEFAULT_ICONS;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
  style?: StyleProp<ViewStyle>;
}

export function Banner({ message, tone = 'info', icon, action, style }: BannerProps): ReactElement {
  const styles = useStyles();
  const textTone = tone === 'info' ? 'accent' : tone;
  return (
    <View style={[styles.banner, styles[tone], style]}>
      <View style={styles.content}>
        <Icon name={icon ?? DEFAULT_ICONS[tone]} size="sm" tone={textTone} />
        <Typography variant="label" tone={textTone} style={styles.message}>
          {message}
        </Typography>
      </View>
      {action && <Button {...action} variant="text" size="small" tone={textTone} style={styles.action} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colours }) => ({
  // The action moves below a message that does not fit beside it.
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    rowGap: spacing.sm,
    paddingVertical: spacing.md,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    borderRadius: radii.lg,
  },
  content: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingRight: spacing.sm,
  },
  message: { flexShrink: 1 },
  action: { marginLeft: 'auto', marginVertical: -spacing.md },
  info: { backgroundColor: colours.accentContainer },
  warning: { backgroundColor: colours.warningContainer },
  danger: { backgroundColor: colours.dangerContainer },
}));
