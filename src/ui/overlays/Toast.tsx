import { useEffect, type ReactElement } from 'react';
import Animated, { FadeInDown, FadeOut } from 'react-native-reanimated';
import { Icon } from '../primitives/Icon';
import { PressableBase } from '../primitives/PressableBase';
import { Typography } from '../primitives/Typography';
import { useAnnouncement } from '../primitives/useAnnouncement';
import { createThemedStyles } from '../theme/createThemedStyles';
import { layout } from '../theme/layout';
import { motion } from '../theme/motion';
import { radii } from '../theme/radii';
import { spacing } from '../theme/spacing';
import { useTheme } from '../theme/useTheme';
import type { OpenToast } from './overlayStore';
import { useToast } from './useToast';

const SHORT_TIMEOUT_MS = 4000;
const LONG_TIMEOUT_MS = 8000;
const ENTERING_ANIMATION = FadeInDown.duration(motion.fadeDurationMs);
const EXITING_ANIMATION = FadeOut.duration(motion.fadeDurationMs);

export function Toast({ id, message, tone = 'neutral', action }: OpenToast): ReactElement {
  const styles = useStyles();
  const { colours } = useTheme();
  const { hideToast } = useToast();
  const timeoutMs = action || tone === 'danger' ? LONG_TIMEOUT_MS : SHORT_TIMEOUT_MS;

  useAnnouncement(message);
  useEffect(() => {
    const timer = setTimeout(() => hideToast(id), timeoutMs);
    return () => clearTimeout(timer);
  }, [hideToast, id, timeoutMs]);

  function runAction(): void {
    hideToast(id);
    action?.onPress();
  }

  return (
    <Animated.View entering={ENTERING_ANIMATION} exiting={EXITING_ANIMATION} style={styles.toast}>
      {tone === 'success' && <Icon name="check-circle" colour={colours.toastAction} />}
      {tone === 'danger' && <Icon name="alert-circle" colour={colours.toastDanger} />}
      <Typography role="alert" variant="label" colour={colours.onToast} style={styles.message}>
        {message}
      </Typography>
      {action && (
        <PressableBase label={action.label} onPress={runAction} style={styles.action}>
          <Typography variant="label" weight="bold" colour={colours.toastAction} align="center">
            {action.label}
          </Typography>
        </PressableBase>
      )}
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colours, shadows }) => ({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: layout.controlHeight,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.lg,
    backgroundColor: colours.toast,
    boxShadow: shadows.floating,
  },
  message: { flex: 1, paddingVertical: spacing.md },
  action: {
    justifyContent: 'center',
    maxWidth: '45%',
    marginRight: -spacing.sm,
    paddingHorizontal: spacing.sm,
  },
}));
