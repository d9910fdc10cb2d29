import type { ReactElement } from 'react';
import { PALETTE } from '../illustrationPalette';
import { Stroke } from '../Stroke';

interface StarsProps {
  width: number;
  height: number;
}

/** Stars are evenly spaced from left to right. Each value is one star's y, as a percentage of the height. */
const FAINT_STAR_Y_PERCENTAGES = [
  34, 8, 97, 39, 14, 31, 5, 36, 21, 88, 43, 11, 72, 94, 33, 58, 7, 38, 18, 41, 91, 29, 4, 86, 40, 66,
];
const BRIGHT_STAR_Y_PERCENTAGES = [4, 35, 9, 32, 84, 24, 37, 12, 92];

function buildStarPath(yPercentages: number[], { width, height }: StarsProps): string {
  const spacing = width / yPercentages.length;
  return yPercentages
    .map((yPercentage, index) => `M${(index + 0.5) * spacing} ${(yPercentage * height) / 100}h.1`)
    .join('');
}

export function Stars(bounds: StarsProps): ReactElement {
  return (
    <>
      <Stroke
        d={buildStarPath(FAINT_STAR_Y_PERCENTAGES, bounds)}
        colour={PALETTE.white}
        width={1.4}
        opacity={0.45}
      />
      <Stroke
        d={buildStarPath(BRIGHT_STAR_Y_PERCENTAGES, bounds)}
        colour={PALETTE.white}
        width={2.3}
        opacity={0.75}
      />
    </>
  );
}
