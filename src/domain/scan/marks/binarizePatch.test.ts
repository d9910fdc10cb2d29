import { drawMask, drawShape, SHAPES } from '../../../../tests/helpers/scanPixels';
import { DARK_INK, type InkMask, PAPER } from './binarizePatch';

const getValue = (mask: InkMask, x: number, y: number) => mask.values[y * mask.width + x];

it('takes pencil for ink', () => {
  const mask = drawMask((context) => {
    context.strokeStyle = '#aaa';
    drawShape(context, SHAPES.word, 135, 20);
  });

  expect(getValue(mask, 136, 35)).toBe(DARK_INK);
});

it('takes a ruled line for paper', () => {
  const mask = drawMask((context) => {
    context.fillStyle = '#999';
    context.fillRect(0, 40, 225, 2);
    drawShape(context, SHAPES.word, 135, 20);
  });

  expect(getValue(mask, 50, 40)).toBe(PAPER);
});

it('takes a shadow for paper', () => {
  const mask = drawMask((context) => {
    context.fillStyle = '#666';
    context.fillRect(0, 0, 100, 60);
    drawShape(context, SHAPES.word, 135, 20);
  });

  expect(getValue(mask, 50, 30)).toBe(PAPER);
});
