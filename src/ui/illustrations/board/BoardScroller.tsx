import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedScrollHandler, useSharedValue } from 'react-native-reanimated';
import type { Board } from '../../../domain/boards/Board';
import { AvatarMarker } from './AvatarMarker';
import { CaptionBubble } from './CaptionBubble';
import { HeaderScrim } from './HeaderScrim';
import type { Size } from './layout/geometry';
import { getBoardLayout } from './layout/getBoardLayout';
import { getMapWidth, getProjection } from './layout/viewport';
import { NodeMarker } from './NodeMarker';
import type { BoardStyle } from './palettes/getBoardStyle';
import { SceneSegments } from './SceneSegments';
import { useAvatarScroll } from './useAvatarScroll';
import { useHopAnimation } from './useHopAnimation';

export interface BoardMapProps {
  board: Board;
  /** The id of a theme cosmetic. Without one, the board has its own colours. */
  themeId?: string;
  nodeIndex: number;
  /** When lower than `nodeIndex`, the avatar hops from this node to `nodeIndex`. */
  previousNodeIndex?: number;
  /** Called when a hop reaches `nodeIndex`; with reduced motion, immediately. */
  onHopEnd?: () => void;
  /** Drawn in a square of `BOARD_AVATAR_SIZE`. */
  avatar: ReactNode;
  /** The content of the speech bubble, which is hidden during a hop. */
  caption?: ReactNode;
  isFrozen?: boolean;
  /** Heights covered by the floating header and tab bar, including the safe area. */
  topInset: number;
  bottomInset: number;
  'aria-label': string;
}

interface BoardScrollerProps extends BoardMapProps, Size {
  boardStyle: BoardStyle;
}

function getNodeStatus(nodeIndex: number, landedIndex: number): ComponentProps<typeof NodeMarker>['status'] {
  if (nodeIndex === landedIndex) {
    return 'current';
  }
  return nodeIndex < landedIndex ? 'passed' : 'upcoming';
}

export function BoardScroller({
  board,
  boardStyle,
  nodeIndex,
  previousNodeIndex,
  onHopEnd,
  avatar,
  caption,
  isFrozen = false,
  topInset,
  bottomInset,
  'aria-label': label,
  width,
  height,
}: BoardScrollerProps): ReactElement {
  const layout = getBoardLayout(board, getMapWidth(width));
  const projection = getProjection(layout.nodes, { width, height, topInset, bottomInset });
  const { animatedIndex, landedIndex } = useHopAnimation(nodeIndex, previousNodeIndex ?? nodeIndex, onHopEnd);
  const { scrollRef, initialOffset } = useAvatarScroll(projection, animatedIndex, landedIndex);
  const scrollOffset = useSharedValue(initialOffset.y);
  const handleScroll = useAnimatedScrollHandler((event) => scrollOffset.set(event.contentOffset.y));

  return (
    <>
      <Animated.ScrollView
        ref={scrollRef}
        contentOffset={initialOffset}
        onScroll={handleScroll}
        bounces={false}
        overScrollMode="never"
        showsVerticalScrollIndicator={false}
        tabIndex={0}
      >
        <View accessible role="img" aria-label={label}>
          <SceneSegments layout={layout} boardStyle={boardStyle} projection={projection} />
          {projection.nodePositions.map((position, index) => (
            <NodeMarker
              key={index}
              position={position}
              scale={projection.scale}
              isCheckpoint={board.checkpoints.includes(index)}
              status={getNodeStatus(index, landedIndex)}
              boardStyle={boardStyle}
            />
          ))}
        </View>
        <AvatarMarker projection={projection} animatedIndex={animatedIndex} isFrozen={isFrozen}>
          {avatar}
        </AvatarMarker>
        {Boolean(caption) && landedIndex === nodeIndex && (
          <CaptionBubble projection={projection} nodeIndex={nodeIndex}>
            {caption}
          </CaptionBubble>
        )}
      </Animated.ScrollView>
      <HeaderScrim
        colour={boardStyle.colours.skyTop}
        width={width}
        topInset={topInset}
        scrollOffset={scrollOffset}
      />
    </>
  );
}
