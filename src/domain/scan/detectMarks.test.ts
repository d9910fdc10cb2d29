import { drawImage, drawShape, PIXELS_PER_LINE_HEIGHT, SHAPES } from '../../../tests/helpers/scanPixels';
import { analyzePage } from './analyzePage';
import { detectMarks } from './detectMarks';
import { rotatePoint } from './geometry';
import type { RecognizedLine } from './RecognizedLine';

const { box, circle, cross, dash, digitOne, longTick, none, tick, word } = SHAPES;
const IMAGE_SIZE = { width: 400, height: 400 };
const CROP = { region: { left: 0, top: 0, ...IMAGE_SIZE }, outputSize: IMAGE_SIZE };
const MARK_LEFT = 160;
const TEXT_LEFT = 200;

function detectKinds(
  markPaths: string[],
  { frameLeft = TEXT_LEFT, markLeft = MARK_LEFT, skewAngle = 0 } = {},
) {
  const getRowTop = (index: number) => 50 + index * 50;
  const image = drawImage(IMAGE_SIZE.width, IMAGE_SIZE.height, (context) => {
    context.rotate(skewAngle);
    for (const [index, path] of markPaths.entries()) {
      drawShape(context, path, markLeft, getRowTop(index) + 5);
      drawShape(context, word, TEXT_LEFT, getRowTop(index) + 5);
    }
  });
  const lines = markPaths.map((_, index): RecognizedLine => {
    const getCorner = (x: number, y: number) => rotatePoint({ x, y: getRowTop(index) + y }, skewAngle);
    const bottom = PIXELS_PER_LINE_HEIGHT;
    return {
      text: 'Task',
      cornerPoints: [
        getCorner(frameLeft, 0),
        getCorner(270, 0),
        getCorner(270, bottom),
        getCorner(frameLeft, bottom),
      ],
    };
  });
  return detectMarks(analyzePage(lines), CROP, image).map((mark) => mark.kind);
}

it.each([
  ['in front of the frames', {}],
  ['inside the frames', { frameLeft: MARK_LEFT }],
  ['on a page skewed by 20 degrees', { skewAngle: 0.35 }],
])('classifies boxes %s', (_, options) => {
  expect(detectKinds([box, box + longTick, box + cross, none], options)).toEqual([
    'empty',
    'ticked',
    'crossed',
    'absent',
  ]);
});

it('finds no mark in a plain list', () => {
  expect(detectKinds([none, none])).toEqual(['absent', 'absent']);
});

it('finds a single tick in the margin of a plain list', () => {
  expect(detectKinds([none, tick, none, none])).toEqual(['absent', 'ticked', 'absent', 'absent']);
});

it('finds a cross among bullets', () => {
  expect(detectKinds([dash, cross, dash])).toEqual(['bullet', 'crossed', 'bullet']);
});

it('does not take the first letter of a word for a cross', () => {
  expect(detectKinds([cross, cross], { markLeft: 177, frameLeft: 177 })).toEqual(['absent', 'absent']);
});

it('accepts a column of boxes that are as close to the text as letters', () => {
  const kinds = detectKinds([box, box + tick, box, box], { markLeft: 174, frameLeft: 174 });

  expect(kinds).toEqual(['empty', 'ticked', 'empty', 'empty']);
});

it('accepts a ticked circle beside an empty one', () => {
  expect(detectKinds([circle, circle + tick])).toEqual(['empty', 'ticked']);
});

it('takes circled numbers for bullets', () => {
  expect(detectKinds([circle + digitOne, circle + digitOne])).toEqual(['bullet', 'bullet']);
});

it('ignores the only box on a page', () => {
  expect(detectKinds([box + tick, none, none, none])[0]).toBe('absent');
});

it('reports no mark for a row without geometry', () => {
  const image = { width: 1, height: 1, pixels: Uint8Array.of(255) };

  expect(detectMarks(analyzePage([{ text: 'Milk' }]), CROP, image)).toMatchObject([{ kind: 'absent' }]);
});
