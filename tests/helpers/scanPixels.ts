import { createCanvas, Path2D, type SKRSContext2D } from '@napi-rs/canvas';
import { binarizePatch } from '../../src/domain/scan/marks/binarizePatch';

/** SVG paths in a square of 20 pixels. */
export const SHAPES = {
  none: '',
  box: 'M0 0 H20 V20 H0 Z',
  openBox: 'M4 0 H20 V17 M17 20 H0 V2',
  circle: 'M0 10 A10 10 0 0 1 20 10 A10 10 0 0 1 0 10',
  tick: 'M3 10 L8 17 L19 1',
  longTick: 'M3 9 L8 16 L26 -9',
  cross: 'M1 1 L19 19 M19 1 L1 19',
  plus: 'M10 0 V20 M0 10 H20',
  dash: 'M4 10 H18',
  dot: 'M8 10 A2 2 0 0 1 12 10 A2 2 0 0 1 8 10',
  digitOne: 'M10 5 V15',
  digitFour: 'M6 0 L4 12 H15 M14 0 V20',
  letterK: 'M3 0 V20 M17 0 L3 10 L17 20',
  letterV: 'M2 0 L10 20 L18 0',
  word: 'M1 20 V0 L13 20 V0 M18 20 V0 L30 20 V0 M35 20 V0 L47 20 V0 M52 20 V0 L64 20 V0',
};

/** Not pure black, which in a patch means `OUTSIDE_IMAGE`. */
const INK_COLOUR = '#111';

export const PIXELS_PER_LINE_HEIGHT = 30;

export function drawShape(context: SKRSContext2D, path: string, left: number, top: number) {
  context.save();
  context.translate(left, top);
  context.stroke(new Path2D(path));
  context.restore();
}

/** Returns white paper after `draw` has used a black pen on it. */
export function drawImage(width: number, height: number, draw: (context: SKRSContext2D) => void) {
  const context = createCanvas(width, height).getContext('2d');
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.lineWidth = 2;
  context.fillStyle = INK_COLOUR;
  context.strokeStyle = INK_COLOUR;
  draw(context);
  const { data } = context.getImageData(0, 0, width, height);
  return { width, height, pixels: Uint8Array.from(data.filter((_, index) => index % 4 === 0)) };
}

/** Returns the ink of one search window. The recognizer's frame starts at x = 135, and y = 30 is its centre. */
export function drawMask(draw: (context: SKRSContext2D) => void) {
  return binarizePatch({ ...drawImage(225, 60, draw), pixelsPerLineHeight: PIXELS_PER_LINE_HEIGHT });
}
