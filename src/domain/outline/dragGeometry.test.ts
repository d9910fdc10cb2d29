import {
  createDragGeometry,
  findRowIndex,
  getAutoScrollSpeed,
  getDropTarget,
  getShiftDirection,
  INDENT_WIDTH,
} from './dragGeometry';

const LAYOUTS = [
  { top: 100, height: 60, depth: 0 },
  { top: 160, height: 100, depth: 1 },
  { top: 260, height: 60, depth: 0 },
  { top: 320, height: 120, depth: 0 },
];

describe('findRowIndex', () => {
  it.each([
    [99, -1],
    [160, 1],
    [259, 1],
    [440, -1],
  ])('maps y %d to index %d', (y, expectedIndex) => {
    expect(findRowIndex(LAYOUTS, y)).toBe(expectedIndex);
  });
});

describe('getDropTarget', () => {
  const source = { index: 2, depth: 0 };
  const sourceTop = 260;
  const geometry = createDragGeometry(LAYOUTS, source);

  it('returns the source for a movement of less than one indent', () => {
    expect(getDropTarget(geometry, sourceTop, INDENT_WIDTH - 1)).toEqual(source);
  });

  it.each([
    [-49, 2],
    [-51, 1],
    [59, 2],
    [61, 3],
  ])(
    'passes an adjacent row at half of its height: translationY %d gives index %d',
    (translationY, expectedIndex) => {
      expect(getDropTarget(geometry, sourceTop + translationY, 0).index).toBe(expectedIndex);
    },
  );

  it('returns the first root position above the list', () => {
    expect(getDropTarget(geometry, -500, 200)).toEqual({ index: 0, depth: 0 });
  });

  it('returns the last index below the list', () => {
    expect(getDropTarget(geometry, 5000, 0).index).toBe(3);
  });

  it('adds one level for each indent width', () => {
    expect(getDropTarget(geometry, sourceTop, INDENT_WIDTH).depth).toBe(1);
  });

  it('limits the depth to a child of the previous row', () => {
    expect(getDropTarget(geometry, sourceTop, 10 * INDENT_WIDTH).depth).toBe(2);
  });

  it('keeps the depth of the next row as the minimum', () => {
    expect(getDropTarget(geometry, 160, -INDENT_WIDTH)).toEqual({ index: 1, depth: 1 });
  });
});

describe('getShiftDirection', () => {
  const indexes = [0, 1, 2, 3, 4];

  it('shifts the passed rows up for a target below the source', () => {
    expect(indexes.map((index) => getShiftDirection(index, 1, 3))).toEqual([0, 0, -1, -1, 0]);
  });

  it('shifts the passed rows down for a target above the source', () => {
    expect(indexes.map((index) => getShiftDirection(index, 3, 1))).toEqual([0, 1, 1, 0, 0]);
  });
});

describe('getAutoScrollSpeed', () => {
  const visibleHeight = 600;
  const startY = 300;

  it('is 0 away from both edges', () => {
    expect(getAutoScrollSpeed(400, startY, visibleHeight)).toBe(0);
  });

  it('is negative near the top edge', () => {
    expect(getAutoScrollSpeed(20, startY, visibleHeight)).toBeLessThan(0);
  });

  it('grows towards the bottom edge up to a maximum', () => {
    const speeds = [564, 600, 700].map((pointerY) => getAutoScrollSpeed(pointerY, startY, visibleHeight));

    expect(speeds).toEqual([225, 900, 900]);
  });

  it('is 0 for a row lifted at an edge and not moved', () => {
    expect(getAutoScrollSpeed(590, 590, visibleHeight)).toBe(0);
  });
});
