import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { radii } from '../../theme/radii';
import { spacing } from '../../theme/spacing';
import { BOARD_AVATAR_SIZE, getNodePosition, type Projection } from './layout/viewport';

const HOP_HEIGHT = 26;
/** Moves the avatar's feet from the centre of the node towards its front edge. */
const BASE_OFFSET = 5;

interface AvatarMarkerProps {
  projection: Projection;
  animatedIndex: SharedValue<number>;
  isFrozen: boolean;
  children: ReactNode;
}

export function AvatarMarker({
  projection: { nodePositions, scale },
  animatedIndex,
  isFrozen,
  children,
}: AvatarMarkerProps): ReactElement {
  const styles = useStyles();
  const animatedStyle = useAnimatedStyle(() => {
    const index = animatedIndex.get();
    const { x, y } = getNodePosition(nodePositions, index);
    const elevation = Math.sin(Math.PI * (index % 1)) * HOP_HEIGHT;
    return {
      transform: [{ translateX: x }, { translateY: y + (BASE_OFFSET - elevation) * scale }, { scale }],
    };
  });
  return (
    <Animated.View style={[styles.avatar, animatedStyle]}>
      {children}
      {isFrozen && (
        <View accessible role="img" aria-label="Paused" style={styles.pauseBadge}>
          <View style={styles.pauseBar} />
          <View style={styles.pauseBar} />
        </View>
      )}
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colours, shadows }) => ({
  avatar: {
    position: 'absolute',
    left: -BOARD_AVATAR_SIZE / 2,
    top: -BOARD_AVATAR_SIZE,
    width: BOARD_AVATAR_SIZE,
    height: BOARD_AVATAR_SIZE,
    transformOrigin: 'center bottom',
  },
  pauseBadge: {
    position: 'absolute',
    left: -spacing.xs,
    bottom: 0,
    width: 28,
    height: 28,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colours.text,
    boxShadow: shadows.subtle,
  },
  pauseBar: { width: 4, height: 12, borderRadius: radii.pill, backgroundColor: colours.surface },
}));
