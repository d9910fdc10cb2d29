import type { ReactElement } from 'react';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../../ui/theme/createThemedStyles';
import { motion } from '../../ui/theme/motion';

const FADE_TRANSITION = { transitionProperty: 'opacity', transitionDuration: motion.fadeDurationMs } as const;

/** Covers the content that scrolls under the status bar. */
export function StatusBarBackground({ isVisible }: { isVisible: boolean }): ReactElement {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  return (
    <Animated.View
      style={[styles.background, FADE_TRANSITION, { height: top, opacity: isVisible ? 1 : 0 }]}
    />
  );
}

const useStyles = createThemedStyles(({ colours }) => ({
  background: { position: 'absolute', top: 0, left: 0, right: 0, backgroundColor: colours.background },
}));
