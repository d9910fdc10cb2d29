import type { ReactElement } from 'react';
import { View } from 'react-native';
import { type BoardMapProps, BoardScroller } from './BoardScroller';
import { useBoardStyle } from './useBoardStyle';
import { useElementSize } from './useElementSize';

/** A scrolling map of a board that fills its parent and opens at the avatar. */
export function BoardMap(props: BoardMapProps): ReactElement {
  const { board, themeId, isFrozen } = props;
  const boardStyle = useBoardStyle(board, themeId, isFrozen);
  const [size, handleLayout] = useElementSize();

  return (
    <View
      testID="board-map"
      style={{ flex: 1, backgroundColor: boardStyle.colours.ground }}
      onLayout={handleLayout}
    >
      {size.width > 0 && (
        <BoardScroller
          key={board.id}
          {...props}
          boardStyle={boardStyle}
          width={size.width}
          height={size.height}
        />
      )}
    </View>
  );
}
