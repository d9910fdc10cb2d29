import type { ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';
import { PALETTE } from '../illustrationPalette';
import { LANDSCAPE_PALETTE } from './landscapePalette';
import type { TimeOfDay } from './timeOfDay';

/** `compact` keeps objects below a row of header buttons; `tall` keeps them beside a large centred avatar. */
type SkyLayout = 'compact' | 'tall';

interface SkyObjectsProps {
  timeOfDay: TimeOfDay;
  layout: SkyLayout;
}

const CELESTIAL_BODY_CENTRES: Record<SkyLayout, Record<TimeOfDay, [x: number, y: number]>> = {
  compact: { morning: [256, 140], afternoon: [246, 134], evening: [256, 142], night: [246, 132] },
  tall: { morning: [346, 136], afternoon: [318, 88], evening: [346, 138], night: [318, 88] },
};

const CRESCENT_PATH = 'M-1-14A14 14 0 1 0 13.5 4 11.5 11.5 0 0 1-1-14z';
const SMALL_CLOUD_PATH = 'a6 6 0 0 1 6-8 10 10 0 0 1 18-3 7 7 0 0 1 11 5 3.2 3.2 0 0 1 1 6z';
const LARGE_CLOUD_PATH = 'a8 8 0 0 1 8-10 12.5 12.5 0 0 1 23-4 9 9 0 0 1 14 7 3.7 3.7 0 0 1 1 7z';

const CLOUD_PATHS: Record<SkyLayout, string> = {
  compact: `M158 132${LARGE_CLOUD_PATH}M340 133${SMALL_CLOUD_PATH}`,
  tall: `M28 92${LARGE_CLOUD_PATH}M66 120${SMALL_CLOUD_PATH}M326 104${SMALL_CLOUD_PATH}`,
};

/** The sun or the moon, and daytime clouds, in the coordinates of a terrain tile. */
export function SkyObjects({ timeOfDay, layout }: SkyObjectsProps): ReactElement {
  const [x, y] = CELESTIAL_BODY_CENTRES[layout][timeOfDay];
  const hasClouds = timeOfDay === 'morning' || timeOfDay === 'afternoon';
  const glowOpacity = timeOfDay === 'night' ? 0.04 : 0.16;
  return (
    <>
      <G transform={`translate(${x} ${y})`} fill={LANDSCAPE_PALETTE[timeOfDay].celestialBody}>
        <Circle r={38} fillOpacity={glowOpacity / 2} />
        <Circle r={27} fillOpacity={glowOpacity} />
        {timeOfDay === 'night' ? <Path d={CRESCENT_PATH} /> : <Circle r={18} />}
      </G>
      {hasClouds && <Path d={CLOUD_PATHS[layout]} fill={PALETTE.white} fillOpacity={0.8} />}
    </>
  );
}
