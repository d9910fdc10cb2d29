import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { BoardLayout } from './layout/getBoardLayout';
import { getSegments, type Projection } from './layout/viewport';
import type { BoardStyle } from './palettes/getBoardStyle';
import { Scene } from './scene/Scene';

interface SceneSegmentsProps {
  layout: BoardLayout;
  boardStyle: BoardStyle;
  projection: Projection;
}

/** Android rasterises each `Svg` to one bitmap, so the map is a stack of strips that each fit in a texture. */
export function SceneSegments({ layout, boardStyle, projection }: SceneSegmentsProps): ReactElement {
  return (
    <View style={{ height: projection.contentHeight }}>
      {getSegments(projection).map(({ offset, height, bounds }) => (
        <Scene
          key={offset}
          layout={layout}
          boardStyle={boardStyle}
          bounds={bounds}
          width={projection.contentWidth}
          height={height}
          style={{ position: 'absolute', top: offset }}
        />
      ))}
    </View>
  );
}
