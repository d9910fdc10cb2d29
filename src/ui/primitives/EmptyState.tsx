import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createThemedStyles } from '../theme/createThemedStyles';
import { radii } from '../theme/radii';
import { spacing } from '../theme/spacing';
import { Icon, type IconName } from './Icon';
import { Typography } from './Typography';

const MAX_TEXT_WIDTH = 264;

interface EmptyStateProps {
  title: string;
  message?: string;
  illustration?: ReactNode;
  /** For a state that has no `illustration`. */
  icon?: IconName;
  /** Buttons, laid out in a centred row that wraps. */
  actions?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function EmptyState({
  title,
  message,
  illustration,
  icon,
  actions,
  style,
}: EmptyStateProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.state, style]}>
      {illustration}
      {icon && (
        <View style={styles.iconCircle}>
          <Icon name={icon} size="xl" tone="secondary" />
        </View>
      )}
      <View style={styles.texts}>
        <Typography role="heading" variant="heading" align="center">
          {title}
        </Typography>
        {message !== undefined && (
          <Typography tone="secondary" align="center">
            {message}
          </Typography>
        )}
      </View>
      {actions ? <View style={styles.actions}>{actions}</View> : null}
    </View>
  );
}

const useStyles = createThemedStyles(({ colours }) => ({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.xxl,
  },
  iconCircle: { padding: spacing.xl, borderRadius: radii.pill, backgroundColor: colours.surfaceRaised },
  texts: { width: '100%', maxWidth: MAX_TEXT_WIDTH, gap: spacing.sm },
  actions: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: spacing.md,
  },
}));
