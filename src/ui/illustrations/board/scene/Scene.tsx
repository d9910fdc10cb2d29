import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { DecorativeSvg } from '../../DecorativeSvg';
import type { Size } from '../layout/geometry';
import { BoardPath } from './BoardPath';
import { Ground } from './Ground';
import type { LayerProps } from './LayerProps';
import { Particles } from './Particles';
import { River } from './River';
import { Scenery } from './Scenery';
import { Sea } from './Sea';
import { Sky } from './Sky';

interface SceneProps extends LayerProps, Size {
  style?: StyleProp<ViewStyle>;
}

/** Draws the part of a board inside `bounds`: everything that does not depend on the user's progress. */
export function Scene({ layout, boardStyle, bounds, width, height, style }: SceneProps): ReactElement {
  const { left, top, right, bottom } = bounds;
  return (
    <DecorativeSvg
      width={width}
      height={height}
      viewBox={`${left} ${top} ${right - left} ${bottom - top}`}
      style={style}
    >
      {top < 0 && <Sky layout={layout} boardStyle={boardStyle} bounds={bounds} />}
      <Ground boardStyle={boardStyle} bounds={bounds} />
      {layout.shorePoints.length > 0 && <Sea layout={layout} boardStyle={boardStyle} bounds={bounds} />}
      {layout.bridges.map((bridge) => (
        <River key={bridge.y} bridge={bridge} colours={boardStyle.colours} bounds={bounds} />
      ))}
      <BoardPath layout={layout} boardStyle={boardStyle} />
      <Scenery layout={layout} boardStyle={boardStyle} bounds={bounds} />
      <Particles boardStyle={boardStyle} bounds={bounds} />
    </DecorativeSvg>
  );
}
