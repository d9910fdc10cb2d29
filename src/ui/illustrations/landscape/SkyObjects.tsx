import type { ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';
import { PALETTE } from '../illustrationPalette';
import { LANDSCAPE_PALETTE } from './landscapePalette';
import type { TimeOfDay } from './timeOfDay';

const CELESTIAL_BODY_X = 262;
const CELESTIAL_BODY_Y: Record<TimeOfDay, number> = {
  morning: 138,
  afternoon: 128,
  evening: 140,
  night: 127,
};

const PATHS = {
  crescent: 'M-1-14A14 14 0 1 0 13.5 4 11.5 11.5 0 0 1-1-14z',
  clouds:
    'M172 128a6 6 0 0 1 6-8 10 10 0 0 1 18-3 7 7 0 0 1 11 5 3.2 3.2 0 0 1 1 6zM330 126a8 8 0 0 1 8-10 12.5 12.5 0 0 1 23-4 9 9 0 0 1 14 7 3.7 3.7 0 0 1 1 7z',
};

/** The sun or the moon, and daytime clouds, in the coordinates of a terrain tile. */
export function SkyObjects({ timeOfDay }: { timeOfDay: TimeOfDay }): ReactElement {
  const fill = LANDSCAPE_PALETTE[timeOfDay].celestialBody;
  const hasClouds = timeOfDay === 'morning' || timeOfDay === 'afternoon';
  const glowOpacity = timeOfDay === 'night' ? 0.04 : 0.16;
  return (
    <>
      <G transform={`translate(${CELESTIAL_BODY_X} ${CELESTIAL_BODY_Y[timeOfDay]})`} fill={fill}>
        <Circle r={38} fillOpacity={glowOpacity / 2} />
        <Circle r={27} fillOpacity={glowOpacity} />
        {timeOfDay === 'night' ? <Path d={PATHS.crescent} /> : <Circle r={18} />}
      </G>
      {hasClouds && <Path d={PATHS.clouds} fill={PALETTE.white} fillOpacity={0.7} />}
    </>
  );
}
