import { type ReactElement, useId } from 'react';
import { Defs, LinearGradient, Path, Stop } from 'react-native-svg';
import { createRandom } from '../layout/createRandom';
import { type Box, listMultiples } from '../layout/geometry';
import { drawCircle, drawSparkle } from '../sprites/shapes';
import { CLOUDS, MOON, SETTING_SUN, SUN } from '../sprites/sky';
import { Aurora } from './Aurora';
import type { LayerProps } from './LayerProps';
import { Shapes } from './Shapes';

const HORIZON_TILE_WIDTH = 400;
const STAR_SPACING = 6;
const STAR_FIELD_HEIGHT = 320;
const STAR_SEED = 7919;
const SPARKLE_INTERVAL = 9;

function drawStars({ left, right }: Box): string {
  const getRandom = createRandom(STAR_SEED);
  return listMultiples(STAR_SPACING, left, right)
    .map((x, index) => {
      const y = -STAR_FIELD_HEIGHT * getRandom();
      // Sparkles stay in the lower half, clear of the header text.
      return index % SPARKLE_INTERVAL === 0
        ? drawSparkle(x, y / 2, 4)
        : drawCircle(x, y, 0.4 + 0.7 * getRandom());
    })
    .join('');
}

export function Sky({ layout, boardStyle, bounds }: LayerProps): ReactElement {
  const gradientId = useId();
  const { colours, effect, isDark } = boardStyle;
  const { left, top, right } = bounds;
  const sunOrMoon = isDark ? MOON : SUN;
  return (
    <>
      <Defs>
        <LinearGradient id={gradientId} gradientUnits="userSpaceOnUse" x1={0} y1={-210} x2={0} y2={-30}>
          <Stop offset={0} stopColor={colours.skyTop} />
          <Stop offset={1} stopColor={colours.skyBottom} />
        </LinearGradient>
      </Defs>
      <Path d={`M${left} ${top}H${right}V0H${left}z`} fill={`url(#${gradientId})`} />
      {isDark && <Path d={drawStars(bounds)} fill={colours.sun} fillOpacity={0.75} />}
      {effect === 'aurora' && <Aurora colours={colours} bounds={bounds} />}
      <Shapes shapes={effect === 'sunset' ? SETTING_SUN : sunOrMoon} boardStyle={boardStyle} />
      {!isDark && <Shapes shapes={CLOUDS} boardStyle={boardStyle} />}
      {listMultiples(HORIZON_TILE_WIDTH, left + HORIZON_TILE_WIDTH / 2, right - HORIZON_TILE_WIDTH / 2).map(
        (x) => (
          <Shapes
            key={x}
            shapes={layout.artwork.horizon}
            boardStyle={boardStyle}
            transform={`translate(${x} 0) scale(${(x / HORIZON_TILE_WIDTH) % 2 === 0 ? 1 : -1} 1)`}
          />
        ),
      )}
    </>
  );
}
