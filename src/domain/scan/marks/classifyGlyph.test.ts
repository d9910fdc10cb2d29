import { drawMask, drawShape, SHAPES } from '../../../../tests/helpers/scanPixels';
import { classifyGlyph } from './classifyGlyph';
import { findGlyphs } from './findGlyphs';

it.each([
  ['an empty box', SHAPES.box, 'empty', 'rectangular'],
  ['a box with open corners', SHAPES.openBox, 'empty', 'rectangular'],
  ['a ticked box', SHAPES.box + SHAPES.tick, 'ticked', 'rectangular'],
  ['a box whose tick overshoots', SHAPES.box + SHAPES.longTick, 'ticked', 'rectangular'],
  ['a crossed box', SHAPES.box + SHAPES.cross, 'crossed', 'rectangular'],
  ['an empty circle', SHAPES.circle, 'empty', 'round'],
  ['a tick', SHAPES.tick, 'ticked', null],
  ['a cross', SHAPES.cross, 'crossed', null],
  ['a dash', SHAPES.dash, 'bullet', null],
  ['a dot', SHAPES.dot, 'bullet', null],
])('classifies %s', (_, path, kind, outlineShape) => {
  expect(classifyPath(path)).toMatchObject([{ kind, outlineShape }]);
});

it.each(['plus', 'digitFour', 'letterK', 'letterV'] as const)('does not take %s for a mark', (shapeName) => {
  expect(classifyPath(SHAPES[shapeName])).toMatchObject([{ kind: null }]);
});

function classifyPath(path: string) {
  const mask = drawMask((context) => drawShape(context, path, 140, 20));
  return findGlyphs(mask).map((glyph) => classifyGlyph(glyph, mask));
}
