import { buildLine } from '../../../../tests/helpers/scanText';
import { rotatePoint } from '../geometry';
import type { RecognizedLine } from '../RecognizedLine';
import { deskewLines } from './deskewLines';

function buildRotatedLine(width: number, angle: number): RecognizedLine {
  const getCorner = (x: number, y: number) => rotatePoint({ x: 80 + x, y: 100 + y }, angle);
  return {
    text: 'Milk',
    cornerPoints: [getCorner(0, 0), getCorner(width, 0), getCorner(width, 40), getCorner(0, 40)],
  };
}

it('expresses positions in line heights', () => {
  expect(deskewLines([buildLine('Milk', 80, 100)]).fragments).toMatchObject([
    { left: 2, right: 4, leftY: 3 },
  ]);
});

it('makes a rotated line horizontal', () => {
  const { fragments } = deskewLines([buildRotatedLine(400, 0.3)]);

  expect(fragments).toMatchObject([{ leftY: expect.closeTo(3), rightY: expect.closeTo(3) }]);
});

it('takes the skew angle from the longest lines', () => {
  const lines = [buildRotatedLine(60, 0), buildRotatedLine(60, 0), buildRotatedLine(400, 0.2)];

  expect(deskewLines(lines).transform.skewAngle).toBeCloseTo(0.2);
});

it('flags a line at another angle than the page', () => {
  const { fragments } = deskewLines([buildRotatedLine(400, 0), buildRotatedLine(100, 0.6)]);

  expect(fragments.map((fragment) => fragment.isOblique)).toEqual([false, true]);
});

it('returns no fragment for a frame that is not finite', () => {
  expect(deskewLines([buildLine('Milk', NaN, 0)]).fragments).toEqual([]);
});
