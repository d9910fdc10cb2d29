import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';
import { type Box, listMultiples, type Point } from '../layout/geometry';
import { drawCircle } from '../sprites/shapes';
import type { LayerProps } from './LayerProps';

const PETAL_SPACING = 17;
const FIREFLY_SPACING = 47;
const MIN_Y = -40;

/** Each x depends only on its y, so a particle on the boundary of two segments appears in both. */
function listParticles({ top, right, bottom }: Box, spacing: number): Point[] {
  return listMultiples(spacing, Math.max(top, MIN_Y), bottom).map((y) => ({
    x: right * ((Math.sin(y + 1) * 1000) % 1),
    y,
  }));
}

function drawPetal({ x, y }: Point): string {
  return `M${x} ${y}${y % 2 === 0 ? 'q1-7 9-5-1 7-9 5z' : 'q6-2 7 5-7 1-7-5z'}`;
}

/** Petals with the blossom theme, otherwise fireflies on a dark board. */
export function Particles({
  boardStyle: { colours, effect, isDark },
  bounds,
}: Omit<LayerProps, 'layout'>): ReactElement | null {
  if (effect === 'petals') {
    return (
      <Path
        d={listParticles(bounds, PETAL_SPACING).map(drawPetal).join('')}
        fill={colours.petal}
        fillOpacity={0.8}
      />
    );
  }
  if (!isDark) {
    return null;
  }
  const fireflies = listParticles(bounds, FIREFLY_SPACING).map(({ x, y }) => drawCircle(x, y, 1.3));
  return (
    <Path
      d={fireflies.join('')}
      fill={colours.lamp}
      stroke={colours.lamp}
      strokeOpacity={0.18}
      strokeWidth={2.6}
    />
  );
}
