import { useEffect, useEffectEvent, useState } from 'react';
import {
  cancelAnimation,
  Easing,
  type SharedValue,
  useAnimatedReaction,
  useReducedMotion,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const START_DELAY_MS = 300;
const HOP_DURATION_MS = 420;
const MAX_TOTAL_DURATION_MS = 2800;

interface HopAnimation {
  /** The avatar's node index, fractional during a hop. */
  animatedIndex: SharedValue<number>;
  /** The last node that the avatar landed on. */
  landedIndex: number;
}

/** Animates forwards from `previousNodeIndex` to `nodeIndex`. Any other change applies at once. */
export function useHopAnimation(
  nodeIndex: number,
  previousNodeIndex: number,
  onHopEnd?: () => void,
): HopAnimation {
  const isMotionReduced = useReducedMotion();
  const startIndex = isMotionReduced ? nodeIndex : Math.min(previousNodeIndex, nodeIndex);
  const hasAdvanced = nodeIndex > previousNodeIndex;
  const animatedIndex = useSharedValue(startIndex);
  const [landedIndex, setLandedIndex] = useState(startIndex);
  const emitHopEnd = useEffectEvent(() => onHopEnd?.());

  useEffect(() => {
    if (startIndex === nodeIndex) {
      animatedIndex.set(nodeIndex);
      if (hasAdvanced) {
        emitHopEnd();
      }
      return undefined;
    }
    const handleFinish = (): void => emitHopEnd();
    // When `nodeIndex` grows during a hop, the avatar continues from its current position.
    const currentIndex = Math.min(Math.max(animatedIndex.get(), startIndex), nodeIndex);
    const duration = Math.min((nodeIndex - currentIndex) * HOP_DURATION_MS, MAX_TOTAL_DURATION_MS);
    animatedIndex.set(currentIndex);
    animatedIndex.set(
      withDelay(
        currentIndex === startIndex ? START_DELAY_MS : 0,
        withTiming(nodeIndex, { duration, easing: Easing.linear }, (isFinished) => {
          if (isFinished) {
            scheduleOnRN(handleFinish);
          }
        }),
      ),
    );
    return () => cancelAnimation(animatedIndex);
  }, [animatedIndex, hasAdvanced, nodeIndex, startIndex]);

  useAnimatedReaction(
    () => Math.floor(animatedIndex.get()),
    (index) => {
      if (index !== landedIndex) {
        scheduleOnRN(setLandedIndex, index);
      }
    },
  );

  return { animatedIndex, landedIndex };
}
