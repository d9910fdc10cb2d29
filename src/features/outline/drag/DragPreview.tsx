import type { ReactElement, ReactNode } from 'react';
import Animated, { clamp, useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { INDENT_WIDTH } from '../../../domain/outline/dragGeometry';
import { MAX_OUTLINE_LEVELS } from '../../../domain/outline/outline';
import { createThemedStyles } from '../../../ui/theme/createThemedStyles';
import { layout } from '../../../ui/theme/layout';
import { motion } from '../../../ui/theme/motion';
import { radii } from '../../../ui/theme/radii';
import { spacing } from '../../../ui/theme/spacing';
import type { OutlineDrag } from './OutlineDrag';
import type { DragTracking } from './useDragTracking';

/** Uncovers the drop indicator's line and marker, which a full-size preview would hide. */
const LIFTED_SCALE = 0.92;
const LIFTED_OFFSET = spacing.sm;
const DROP_TIMING = { duration: motion.fadeDurationMs };

interface DragPreviewProps {
  drag: OutlineDrag;
  tracking: DragTracking;
  children: ReactNode;
}

/** The lifted row. It follows the pointer, and moves into the gap after the release. */
export function DragPreview({ drag, tracking, children }: DragPreviewProps): ReactElement {
  const styles = useStyles();
  const { source, target, startTop, isReleased } = drag;
  const { translation, targetTop } = tracking;
  const left = source.depth * INDENT_WIDTH;
  const indentChange = target.depth * INDENT_WIDTH - left;

  const positionStyle = useAnimatedStyle(() => {
    if (isReleased) {
      return {
        transform: [
          { translateX: withTiming(indentChange, DROP_TIMING) },
          { translateY: withTiming(targetTop.get() ?? startTop, DROP_TIMING) },
          { scale: withTiming(1, DROP_TIMING) },
        ],
      };
    }
    const { x, y } = translation.get();
    return {
      transform: [
        { translateX: LIFTED_OFFSET + clamp(x, -left, MAX_OUTLINE_LEVELS * INDENT_WIDTH - left) },
        { translateY: LIFTED_OFFSET + Math.max(0, startTop + y) },
        { scale: LIFTED_SCALE },
      ],
    };
  });

  return (
    <Animated.View style={[styles.preview, { left, right: indentChange }, positionStyle]}>
      {children}
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colours, shadows }) => ({
  preview: {
    position: 'absolute',
    top: 0,
    borderRadius: radii.lg,
    outlineWidth: layout.borderWidth,
    outlineColor: colours.border,
    outlineStyle: 'solid',
    backgroundColor: colours.surface,
    boxShadow: shadows.overlay,
  },
}));
