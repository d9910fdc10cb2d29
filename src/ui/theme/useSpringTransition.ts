import { cubicBezier, useReducedMotion, type CSSTransitionProperties } from 'react-native-reanimated';
import { motion } from './motion';

const SPRING_TRANSITION: CSSTransitionProperties = {
  transitionProperty: ['transform', 'opacity'],
  transitionDuration: motion.controlDurationMs,
  transitionTimingFunction: cubicBezier(0.3, 1.35, 0.6, 1),
};

/**
 * Returns a style that animates an `Animated` view's transform and opacity on the UI thread, or null under
 * reduced motion. A transition needs no shared value or worklet, so it is cheap to mount in list rows.
 */
export function useSpringTransition(): CSSTransitionProperties | null {
  return useReducedMotion() ? null : SPRING_TRANSITION;
}
