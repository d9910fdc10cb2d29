import { type ReactElement, useState } from 'react';
import { type LayoutChangeEvent, View } from 'react-native';
import { type BoardMapProps, BoardScroller } from './BoardScroller';
import type { Size } from './layout/geometry';
import { useBoardStyle } from './useBoardStyle';

/** A scrolling map of a board that fills its parent and opens at the avatar. */
export function BoardMap(props: BoardMapProps): ReactElement {
  const { board, themeId, isFrozen } = props;
  const boardStyle = useBoardStyle(board, themeId, isFrozen);
  const [size, setSize] = useState<Size>();

  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    // A hidden screen reports a width of 0. Keeping the last size keeps the map mounted.
    if (nativeEvent.layout.width > 0) {
      setSize(nativeEvent.layout);
    }
  }

  return (
    <View
      testID="board-map"
      style={{ flex: 1, backgroundColor: boardStyle.colours.ground }}
      onLayout={handleLayout}
    >
      {size && (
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
