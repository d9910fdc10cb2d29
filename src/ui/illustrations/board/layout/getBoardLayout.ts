import type { Board } from '../../../../domain/boards/Board';
import { LANDSCAPE_ARTWORK } from '../sprites/landscapeArtwork';
import type { LandscapeArtwork } from '../sprites/Sprite';
import { createSquare, listMultiples, type Point } from './geometry';
import { getPathLayout, LANDMARK_POSITION, PATH_WIDTH } from './getPathLayout';
import { createPlacement, type Placement, placeSprites } from './placeSprites';

const PATH_CLEARANCE = PATH_WIDTH / 2 + 4;
const RIVER_CLEARANCE = 34;
const SHORE_CLEARANCE = 10;
/** The shore repeats the path's curves at `SHORE_CURVE_RATIO` of their size, `SHORE_OFFSET` to the right. */
const SHORE_OFFSET = 106;
const SHORE_CURVE_RATIO = 0.5;
export const HEADLAND_TOP = -12;
const HEADLAND_HEIGHT = 100;

export interface BoardLayout {
  artwork: LandscapeArtwork;
  pathPoints: Point[];
  nodes: Point[];
  /** Where the path crosses a river. */
  bridges: Point[];
  /** Empty when the landscape has no sea. */
  shorePoints: Point[];
  /** The landmark and the scenery, in painting order. */
  placements: Placement[];
}

function getShorePoints(pathPoints: Point[]): Point[] {
  const headlandPoints = listMultiples(5, 0, HEADLAND_HEIGHT).map((depth) => ({
    x: SHORE_OFFSET * Math.sqrt(1 - (1 - depth / HEADLAND_HEIGHT) ** 2),
    y: HEADLAND_TOP + depth,
  }));
  const bayPoints = pathPoints
    .filter(({ y }) => y > HEADLAND_TOP + HEADLAND_HEIGHT)
    .map(({ x, y }) => ({ x: SHORE_OFFSET + x * SHORE_CURVE_RATIO, y }));
  return [...headlandPoints, ...bayPoints];
}

/** Lays out `board` on a map `width` units wide, with scenery down to `maxY`. The result is deterministic. */
export function getBoardLayout(board: Board, width: number, maxY = Infinity): BoardLayout {
  const artwork = LANDSCAPE_ARTWORK[board.landscape];
  const { points, bends, nodes, bottom } = getPathLayout(board);
  const bounds = { left: -width / 2, top: 0, right: width / 2, bottom: Math.min(bottom, maxY) };
  const bridges = bends.filter((_, index) => artwork.riverBendIndexes.includes(index));
  const shorePoints = artwork.seaSprites ? getShorePoints(points) : [];
  const shoreBoxes = shorePoints.map((point) => createSquare(point, SHORE_CLEARANCE));
  const landmark = createPlacement(artwork.landmark, LANDMARK_POSITION);

  const landPlacements = placeSprites(artwork.landSprites, bounds, [
    landmark.box,
    ...points.map((point) => createSquare(point, PATH_CLEARANCE)),
    ...bridges.map((point) => ({ ...createSquare(point, RIVER_CLEARANCE), left: -width, right: width })),
    ...shoreBoxes.map((box) => ({ ...box, right: width })),
  ]);
  const landBoxes = shoreBoxes.map((box) => ({ ...box, left: -width }));
  const seaPlacements = artwork.seaSprites
    ? placeSprites(artwork.seaSprites, bounds, [landmark.box, ...landBoxes])
    : [];
  const placements = [landmark, ...landPlacements, ...seaPlacements]
    .filter(({ y }) => y <= maxY)
    .sort((first, second) => first.y - second.y);

  return { artwork, pathPoints: points, nodes, bridges, shorePoints, placements };
}
