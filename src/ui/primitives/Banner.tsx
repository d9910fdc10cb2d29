import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createThemedStyles } from '../theme/createThemedStyles';
import { radii } from '../theme/radii';
import { spacing } from '../theme/spacing';
import { useIsTextLarge } from '../theme/useIsTextLarge';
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
  const isTextLarge = useIsTextLarge();
  const textTone = tone === 'info' ? 'accent' : tone;
  return (
    <View style={[styles.banner, !isTextLarge && styles.inline, styles[tone], style]}>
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
  banner: { paddingLeft: spacing.lg, paddingRight: spacing.xs, borderRadius: radii.lg },
  inline: { flexDirection: 'row' },
  content: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.md,
    paddingRight: spacing.sm,
  },
  message: { flexShrink: 1 },
  action: { marginLeft: 'auto' },
  info: { backgroundColor: colours.accentContainer },
  warning: { backgroundColor: colours.warningContainer },
  danger: { backgroundColor: colours.dangerContainer },
}));
