import { type ReactElement, useId } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { DecorativeSvg } from '../DecorativeSvg';
import { LANDSCAPE_PALETTE } from './landscapePalette';
import { SkyObjects } from './SkyObjects';
import { Stars } from './Stars';
import { HORIZON_Y, MOUNTAIN_TOP_Y, Terrain, TILE_HEIGHT, TILE_WIDTH } from './Terrain';
import type { TimeOfDay } from './timeOfDay';

interface LandscapeProps {
  timeOfDay: TimeOfDay;
  width: number;
  height: number;
  /** The opaque colour that the bottom edge fades into. */
  backgroundColour: string;
  style?: StyleProp<ViewStyle>;
}

// Heights are in the coordinates of a terrain tile.
const MIN_VISIBLE_HEIGHT = 205;
const MIN_TALL_LAYOUT_HEIGHT = 265;
const FADE_HEIGHT = 44;

/** The terrain scales uniformly along the bottom edge and repeats in a wide frame; the sky fills the rest. */
export function Landscape({
  timeOfDay,
  width,
  height,
  backgroundColour,
  style,
}: LandscapeProps): ReactElement | null {
  const skyGradientId = useId();
  const fadeGradientId = useId();
  if (width <= 0 || height <= 0) return null;

  const colours = LANDSCAPE_PALETTE[timeOfDay];
  const hasStars = timeOfDay === 'evening' || timeOfDay === 'night';

  const maxScale = height / MIN_VISIBLE_HEIGHT;
  const scale = Math.min(width / TILE_WIDTH, maxScale);
  const tileCount = Math.ceil(width / (TILE_WIDTH * maxScale));
  const tileTop = height - TILE_HEIGHT * scale;
  const mountainTop = tileTop + MOUNTAIN_TOP_Y * scale;
  const horizon = tileTop + HORIZON_Y * scale;
  const fadeTop = height - FADE_HEIGHT * scale;
  const skyLayout = height >= MIN_TALL_LAYOUT_HEIGHT * scale ? 'tall' : 'compact';

  return (
    <DecorativeSvg width={width} height={height} style={style}>
      <Defs>
        <LinearGradient id={skyGradientId} gradientUnits="userSpaceOnUse" x1={0} y1={0} x2={0} y2={horizon}>
          <Stop offset={0} stopColor={colours.skyTop} />
          <Stop offset={mountainTop / horizon} stopColor={colours.skyMiddle} />
          <Stop offset={1} stopColor={colours.skyHorizon} />
        </LinearGradient>
        <LinearGradient id={fadeGradientId} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={backgroundColour} stopOpacity={0} />
          <Stop offset={0.2} stopColor={backgroundColour} stopOpacity={0.1} />
          <Stop offset={0.72} stopColor={backgroundColour} stopOpacity={0.86} />
          <Stop offset={0.96} stopColor={backgroundColour} />
        </LinearGradient>
      </Defs>
      <Rect width={width} height={fadeTop} fill={`url(#${skyGradientId})`} />
      {hasStars && <Stars width={width} height={mountainTop} />}
      <G transform={`translate(0 ${tileTop}) scale(${scale})`}>
        <SkyObjects timeOfDay={timeOfDay} layout={skyLayout} />
        {Array.from({ length: tileCount }, (_, tileIndex) => (
          <Terrain key={tileIndex} colours={colours} tileIndex={tileIndex} />
        ))}
      </G>
      <Path d={`M0 ${fadeTop}H${width}V${height}H0z`} fill={`url(#${fadeGradientId})`} />
    </DecorativeSvg>
  );
}
