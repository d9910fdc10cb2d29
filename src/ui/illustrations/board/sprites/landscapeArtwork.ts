import type { Landscape } from '../../../../domain/boards/Board';
import { COAST } from './coast';
import { DESERT } from './desert';
import { FOREST } from './forest';
import { MEADOW } from './meadow';
import { NIGHT } from './night';
import { SNOW } from './snow';
import type { LandscapeArtwork } from './Sprite';

export const LANDSCAPE_ARTWORK: Record<Landscape, LandscapeArtwork> = {
  meadow: MEADOW,
  coast: COAST,
  forest: FOREST,
  desert: DESERT,
  snow: SNOW,
  night: NIGHT,
};
