import { BOARDS, getBoard } from '../../../../domain/boards/boardCatalogue';
import { getPathLayout } from './getPathLayout';
import { BOARD_AVATAR_SIZE, getNodePosition, getProjection, getScrollOffset, getSegments } from './viewport';

const INSETS = { topInset: 160, bottomInset: 96 };
const SIZES = [
  { width: 320, height: 568 },
  { width: 430, height: 932 },
  { width: 1024, height: 1366 },
];

describe.each(SIZES)('in a viewport of $width × $height', (size) => {
  const viewport = { ...size, ...INSETS };
  const longestProjection = getProjection(getPathLayout(getBoard('starfall-ridge')).nodes, viewport);

  it.each([...BOARDS])('shows the avatar between the insets on every node of $id', (board) => {
    const projection = getProjection(getPathLayout(board).nodes, viewport);

    const screenYs = projection.nodePositions.map(({ y }, index) => y - getScrollOffset(projection, index));

    expect(Math.min(...screenYs) - BOARD_AVATAR_SIZE * projection.scale).toBeGreaterThan(INSETS.topInset);
    expect(Math.max(...screenYs)).toBeLessThan(size.height - INSETS.bottomInset);
  });

  it('fills the viewport with the shortest board', () => {
    const projection = getProjection(getPathLayout(getBoard('fern-meadow')).nodes, viewport);

    expect(projection.contentHeight).toBeGreaterThanOrEqual(size.height);
  });

  it('covers the content with segments that overlap by one point', () => {
    const segments = getSegments(longestProjection);

    expect(segments.map(({ offset, height }) => offset + height)).toEqual([
      ...segments.slice(1).map(({ offset }) => offset + 1),
      longestProjection.contentHeight,
    ]);
  });

  it('keeps each segment within 2,048 pixels of height at a pixel ratio of 3', () => {
    const heights = getSegments(longestProjection).map(({ height }) => height);

    expect(Math.max(...heights) * 3).toBeLessThanOrEqual(2048);
  });
});

describe('getNodePosition', () => {
  const nodes = [
    { x: 0, y: 100 },
    { x: 40, y: 20 },
  ];

  it('interpolates a fractional index', () => {
    expect(getNodePosition(nodes, 0.25)).toEqual({ x: 10, y: 80 });
  });

  it('clamps an index past the finish', () => {
    expect(getNodePosition(nodes, 7)).toEqual({ x: 40, y: 20 });
  });
});
