import { BOARDS, getBoard } from '../../../../domain/boards/boardCatalogue';
import { createSquare, doBoxesOverlap, getDistance } from './geometry';
import { getBoardLayout } from './getBoardLayout';
import { PATH_WIDTH } from './getPathLayout';
import { getNodePosition } from './viewport';

const CASES = BOARDS.flatMap((board) => [390, 730].map((width) => ({ board, width })));

describe.each(CASES)('layout of $board.id at width $width', ({ board, width }) => {
  const layout = getBoardLayout(board, width);
  const { nodes, pathPoints, placements, artwork } = layout;
  const scenery = placements.filter(({ sprite }) => sprite !== artwork.landmark);

  it('has one position per node', () => {
    expect(nodes).toHaveLength(board.nodeCount);
  });

  it('puts each node above the previous one', () => {
    const nodeYs = nodes.map(({ y }) => y);

    expect(nodeYs).toEqual([...nodeYs].sort((first, second) => second - first));
  });

  it('spaces the nodes evenly', () => {
    const gaps = nodes.slice(1).map((node, index) => getDistance(node, getNodePosition(nodes, index)));

    expect(Math.min(...gaps)).toBeGreaterThan(0.85 * board.path.nodeSpacing);
    expect(Math.max(...gaps)).toBeLessThanOrEqual(board.path.nodeSpacing);
  });

  it('keeps scenery off the path', () => {
    const pathBoxes = pathPoints.map((point) => createSquare(point, PATH_WIDTH / 2));

    expect(scenery.filter(({ box }) => pathBoxes.some((pathBox) => doBoxesOverlap(box, pathBox)))).toEqual(
      [],
    );
  });

  it('overlaps no two sprites', () => {
    const overlapping = placements.filter((first) =>
      placements.some((second) => first !== second && doBoxesOverlap(first.box, second.box)),
    );

    expect(overlapping).toEqual([]);
  });

  it('shows at least ten kinds of scenery', () => {
    expect(new Set(scenery.map(({ sprite }) => sprite)).size).toBeGreaterThanOrEqual(10);
  });

  it('is deterministic', () => {
    expect(getBoardLayout(board, width)).toEqual(layout);
  });
});

it('puts sea sprites, and no others, on the sea', () => {
  const { placements, shorePoints, artwork } = getBoardLayout(getBoard('seaglass-coast'), 390);
  const seaSprites = Object.values(artwork.seaSprites ?? {}).flat();

  const offshorePlacements = placements.filter(
    ({ x, y }) => x > (shorePoints.find((point) => point.y >= y)?.x ?? Infinity),
  );

  expect(offshorePlacements).not.toEqual([]);
  expect(offshorePlacements).toEqual(placements.filter(({ sprite }) => seaSprites.includes(sprite)));
});
