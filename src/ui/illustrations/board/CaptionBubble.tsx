import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { motion } from '../../theme/motion';
import { radii } from '../../theme/radii';
import { spacing } from '../../theme/spacing';
import { CAPTION_MARGIN, getCaptionLayout } from './layout/getCaptionLayout';
import type { Projection } from './layout/viewport';
import { useElementSize } from './useElementSize';

const MAX_WIDTH = 260;
const POINTER_SIZE = 12;

interface CaptionBubbleProps {
  projection: Projection;
  nodeIndex: number;
  children: ReactNode;
}

export function CaptionBubble({ projection, nodeIndex, children }: CaptionBubbleProps): ReactElement {
  const styles = useStyles();
  const [size, handleLayout] = useElementSize();
  const { box, pointer } = getCaptionLayout(projection, nodeIndex, size);
  const maxWidth = Math.min(MAX_WIDTH, projection.contentWidth - 2 * CAPTION_MARGIN);
  // The position depends on the measured size, so the bubble fades in after its first layout.
  const opacity = size.width > 0 ? 1 : 0;
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: withTiming(opacity, { duration: motion.fadeDurationMs }),
  }));
  return (
    <Animated.View style={[styles.row, { top: box.top }, fadeStyle]}>
      <View
        style={[styles.bubble, { maxWidth, transform: [{ translateX: box.left }] }]}
        onLayout={handleLayout}
      >
        {children}
      </View>
      <View style={[styles.pointer, { left: pointer.x, top: pointer.y - box.top }]} />
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colours, shadows }) => ({
  row: { position: 'absolute', left: 0, right: 0, alignItems: 'flex-start' },
  bubble: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.md,
    backgroundColor: colours.surface,
    boxShadow: shadows.floating,
  },
  pointer: {
    position: 'absolute',
    margin: -POINTER_SIZE / 2,
    width: POINTER_SIZE,
    height: POINTER_SIZE,
    borderRadius: 2,
    backgroundColor: colours.surface,
    transform: [{ rotate: '45deg' }],
  },
}));
