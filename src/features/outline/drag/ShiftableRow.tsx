import type { ReactElement, ReactNode } from 'react';
import type { ViewStyle } from 'react-native';
import Animated, { type CSSStyle, useReducedMotion } from 'react-native-reanimated';
import { getShiftDirection, INDENT_WIDTH } from '../../../domain/outline/dragGeometry';
import { Divider } from '../../../ui/primitives/Divider';
import { layout } from '../../../ui/theme/layout';
import { motion } from '../../../ui/theme/motion';
import type { OutlineDrag } from './OutlineDrag';

interface ShiftableRowProps {
  index: number;
  depth: number;
  drag: OutlineDrag | null;
  children: ReactNode;
}

/**
 * A row and its divider, shifted to open a gap at the drop target. The shift is a React style instead of a
 * shared value, so it ends in the same commit that reorders the rows and no frame shows the old order.
 */
export function ShiftableRow({ index, depth, drag, children }: ShiftableRowProps): ReactElement {
  const durationMs = useReducedMotion() ? 0 : motion.fadeDurationMs;
  return (
    <Animated.View style={drag && getDragStyle(drag, index, durationMs)}>
      {children}
      <Divider inset={layout.dividerInset + depth * INDENT_WIDTH} />
    </Animated.View>
  );
}

function getDragStyle(
  { source, target, rowHeight }: OutlineDrag,
  index: number,
  durationMs: number,
): CSSStyle<ViewStyle> {
  return {
    opacity: index === source.index ? 0 : 1,
    transform: [{ translateY: rowHeight * getShiftDirection(index, source.index, target.index) }],
    transitionProperty: 'transform',
    transitionDuration: durationMs,
    transitionTimingFunction: 'ease-out',
  };
}
