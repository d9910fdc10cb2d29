import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../primitives/Button';
import { Typography } from '../primitives/Typography';
import { useAnnouncement } from '../primitives/useAnnouncement';
import { createThemedStyles } from '../theme/createThemedStyles';
import { layout } from '../theme/layout';
import { motion } from '../theme/motion';
import { radii } from '../theme/radii';
import { spacing } from '../theme/spacing';
import type { OpenDialog } from './overlayStore';
import { Scrim } from './Scrim';

const MAX_DIALOG_WIDTH = 360;
const ENTERING_ANIMATION = FadeIn.duration(motion.fadeDurationMs);

export function Dialog({ title, message, content, buttons, requestClose }: OpenDialog): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  useAnnouncement(title);
  return (
    <Animated.View entering={ENTERING_ANIMATION} style={styles.layer}>
      <Scrim onPress={requestClose} />
      <View
        role="dialog"
        aria-label={title}
        onAccessibilityEscape={requestClose}
        style={[styles.dialog, { marginTop: insets.top, marginBottom: insets.bottom }]}
      >
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          <View style={styles.group}>
            <Typography role="heading" variant="heading" align="center">
              {title}
            </Typography>
            {message !== undefined && (
              <Typography tone="secondary" align="center">
                {message}
              </Typography>
            )}
          </View>
          {content}
          {buttons.length > 0 && (
            <View style={styles.group}>
              {buttons.map((button) => (
                <Button key={button.label} {...button} />
              ))}
            </View>
          )}
        </ScrollView>
      </View>
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colours, shadows }) => ({
  layer: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xxl,
  },
  dialog: {
    width: '100%',
    maxWidth: MAX_DIALOG_WIDTH,
    flexShrink: 1,
    borderRadius: radii.xl,
    borderWidth: layout.borderWidth,
    borderColor: colours.border,
    backgroundColor: colours.surface,
    boxShadow: shadows.overlay,
  },
  content: { gap: spacing.xl, padding: spacing.xl, paddingTop: spacing.xxl },
  group: { gap: spacing.sm },
}));
