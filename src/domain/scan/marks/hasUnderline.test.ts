import { drawMask, drawShape, SHAPES } from '../../../../tests/helpers/scanPixels';
import { hasUnderline } from './hasUnderline';

it('finds a slightly sloping line below the text', () => {
  expect(hasUnderline(drawMask((context) => drawShape(context, SHAPES.word + 'M0 27 L70 30', 135, 20)))).toBe(
    true,
  );
});

it('finds no line in the text itself', () => {
  expect(hasUnderline(drawMask((context) => drawShape(context, SHAPES.word, 135, 20)))).toBe(false);
});
