import { useEffectEvent, useLayoutEffect, useState } from 'react';
import type Animated from 'react-native-reanimated';
import {
  type AnimatedRef,
  scrollTo,
  type SharedValue,
  useAnimatedReaction,
  useAnimatedRef,
} from 'react-native-reanimated';
import type { Point } from './layout/geometry';
import { getScrollOffset, type Projection } from './layout/viewport';

interface AvatarScroll {
  scrollRef: AnimatedRef<Animated.ScrollView>;
  /** For `contentOffset`, so that the first frame already shows the avatar. */
  initialOffset: Point;
}

/** Scrolls to the avatar when it moves or the projection changes, and otherwise leaves scrolling to the user. */
export function useAvatarScroll(
  projection: Projection,
  animatedIndex: SharedValue<number>,
  landedIndex: number,
): AvatarScroll {
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const [initialOffset] = useState({ x: 0, y: getScrollOffset(projection, landedIndex) });
  const scrollToAvatar = useEffectEvent(() => {
    scrollRef.current?.scrollTo({ y: getScrollOffset(projection, landedIndex), animated: false });
  });

  useLayoutEffect(() => scrollToAvatar(), [projection.contentHeight, projection.focusY]);

  useAnimatedReaction(
    () => animatedIndex.get(),
    (index, previousIndex) => {
      if (previousIndex !== null && index !== previousIndex) {
        scrollTo(scrollRef, 0, getScrollOffset(projection, index), false);
      }
    },
  );

  return { scrollRef, initialOffset };
}
