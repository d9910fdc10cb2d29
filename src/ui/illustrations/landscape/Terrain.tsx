import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';
import type { LandscapeColours } from './landscapePalette';

export const TILE_WIDTH = 390;
export const TILE_HEIGHT = 240;
export const MOUNTAIN_TOP_Y = 120;
export const HORIZON_Y = 166;

const TREES = [
  { x: 12, y: 200, scale: 1.1 },
  { x: 34, y: 203, scale: 0.8 },
  { x: 54, y: 205, scale: 0.55 },
  { x: 352, y: 193, scale: 0.85 },
  { x: 376, y: 193, scale: 1.2 },
];

const DISTANT_TREES = [
  { x: 84, y: 192, scale: 0.42 },
  { x: 96, y: 193, scale: 0.3 },
  { x: 296, y: 183, scale: 0.3 },
  { x: 308, y: 182, scale: 0.44 },
  { x: 321, y: 181, scale: 0.34 },
];

/** Vertices relative to the middle of the tree's base. */
const TREE_VERTICES = [
  [0, -40],
  [8, -26],
  [4, -26],
  [13, -13],
  [7, -13],
  [17, 0],
  [-17, 0],
  [-7, -13],
  [-13, -13],
  [-4, -26],
  [-8, -26],
] as const;

function buildTreePath({ x, y, scale }: { x: number; y: number; scale: number }): string {
  const points = TREE_VERTICES.map(([offsetX, offsetY]) => `${x + offsetX * scale} ${y + offsetY * scale}`);
  return `M${points.join('L')}z`;
}

// Shapes extend one unit past each side, so adjacent tiles overlap without an anti-aliased seam.
const PATHS = {
  mountains: 'M-1 164l41-22 30 14 52-26 46 30 34-16 40 18 62-42 44 30 43-16v70H-1z',
  mountainHighlights:
    'M40 142l30 14 14 20-36-4 2-14zM122 130l46 30 10 22-52-6 8-16-11-12zM202 144l40 18-14 16-24-2 5-16zM304 120l-4 19 9 10-14 21-53-8zM391 134v38l-49-4 6-18z',
  farHill: 'M-1 176c51-22 91-8 141-2s90-22 150-14 70 10 101 2v56H-1z',
  middleHill: 'M-1 186c61-6 101 14 171 8s130-26 221-12v42H-1z',
  nearHill: 'M-1 196c71 6 121 20 191 10s130-22 201-16v49H-1z',
  trees: TREES.map(buildTreePath).join(''),
  distantTrees: DISTANT_TREES.map(buildTreePath).join(''),
};

interface TerrainProps {
  colours: LandscapeColours;
  tileIndex: number;
}

/** One tile of mountains and hills. Odd tiles are mirrored, so adjacent edges match. */
export function Terrain({ colours, tileIndex }: TerrainProps): ReactElement {
  const left = tileIndex * TILE_WIDTH;
  const isMirrored = tileIndex % 2 === 1;
  return (
    <G transform={isMirrored ? `translate(${left + TILE_WIDTH} 0) scale(-1 1)` : `translate(${left} 0)`}>
      <Path d={PATHS.mountains} fill={colours.mountain} />
      <Path d={PATHS.mountainHighlights} fill={colours.mountainHighlight} />
      <Path d={PATHS.farHill} fill={colours.farHill} />
      <Path d={PATHS.distantTrees} fill={colours.middleHill} />
      <Path d={PATHS.middleHill} fill={colours.middleHill} />
      <Path d={PATHS.trees} fill={colours.tree} />
      <Path d={PATHS.nearHill} fill={colours.nearHill} />
    </G>
  );
}
