import { drawMask, drawShape, SHAPES } from '../../../../tests/helpers/scanPixels';
import { findGlyphs } from './findGlyphs';

it('returns glyphs from left to right', () => {
  const mask = drawMask((context) => {
    drawShape(context, SHAPES.box, 151, 18);
    drawShape(context, SHAPES.box, 101, 22);
  });

  expect(findGlyphs(mask).map((glyph) => glyph.left)).toEqual([100, 150]);
});

it('merges a box with a separate stroke inside it', () => {
  const mask = drawMask((context) => drawShape(context, SHAPES.box + SHAPES.digitOne, 140, 20));

  expect(findGlyphs(mask)).toHaveLength(1);
});

it('ignores the ink of the row above', () => {
  expect(findGlyphs(drawMask((context) => drawShape(context, SHAPES.box, 140, -8)))).toEqual([]);
});

it('ignores the dots of dotted paper', () => {
  const mask = drawMask((context) => {
    for (let x = 10; x < 225; x += 25) context.fillRect(x, 29, 3, 3);
  });

  expect(findGlyphs(mask)).toEqual([]);
});
