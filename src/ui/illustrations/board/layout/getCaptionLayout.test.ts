import { BOARDS } from '../../../../domain/boards/boardCatalogue';
import { getCaptionLayout } from './getCaptionLayout';
import { getPathLayout } from './getPathLayout';
import { getProjection } from './viewport';

const VIEWPORT = { width: 320, height: 568, topInset: 160, bottomInset: 96 };

it.each([90, 160, 260])('keeps a caption of width %d on screen at every node', (width) => {
  const boxes = BOARDS.flatMap((board) => {
    const projection = getProjection(getPathLayout(board).nodes, VIEWPORT);
    return projection.nodePositions.map(
      (_, index) => getCaptionLayout(projection, index, { width, height: 40 }).box,
    );
  });

  expect(boxes.filter(({ left, right }) => left < 0 || right > VIEWPORT.width)).toEqual([]);
});

it('puts the caption on the left when the next node is on the right', () => {
  const projection = getProjection(
    [
      { x: 0, y: 300 },
      { x: 70, y: 265 },
    ],
    VIEWPORT,
  );

  const { box } = getCaptionLayout(projection, 0, { width: 90, height: 40 });

  expect(box.right).toBeLessThan(VIEWPORT.width / 2);
});
