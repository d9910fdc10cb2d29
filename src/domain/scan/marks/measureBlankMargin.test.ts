import { drawMask, drawShape, SHAPES } from '../../../../tests/helpers/scanPixels';
import { measureBlankMargin } from './measureBlankMargin';

it('returns the distance to the ink in front of the text', () => {
  expect(measureBlankMargin(drawMask((context) => drawShape(context, SHAPES.box, 85, 20)))).toBe(1);
});

it('returns the searched width when the margin has no ink', () => {
  expect(measureBlankMargin(drawMask((context) => drawShape(context, SHAPES.word, 135, 20)))).toBe(4.5);
});
